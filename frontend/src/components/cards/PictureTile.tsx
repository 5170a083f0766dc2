import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { extent, PASTELS, tintOf, usePalette } from '../../theme';

interface Props {
  emoji: string;
  size?: number;
  /** A pastel, which the tile thins to a tint. Null draws no tile. */
  color?: string | null;
}

export function PictureTile({
  emoji,
  size = extent.picture,
  color = PASTELS.lavender,
}: Props): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  // Android's own text colour is half transparent, and would fade the emoji.
  const ink = { fontSize: size * 0.54, color: usePalette().text };
  return (
    <View
      aria-hidden
      style={[styles.tile, shape, color !== null && { backgroundColor: tintOf(color, 0.26) }]}
    >
      <Text allowFontScaling={false} style={ink}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
