import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { sizes, PASTELS, tintOf, usePalette } from '../../theme';

interface Props {
  emoji: string;
  size?: number;
  /** A pastel, which the tile thins to a tint. Null draws no tile. */
  color?: string | null;
}

export function PictureTile({
  emoji,
  size = sizes.picture,
  color = PASTELS.lavender,
}: Props): ReactElement {
  const { text, scrim } = usePalette();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  // Android's own text colour is half transparent, and would fade the emoji.
  const foreground = { fontSize: size * 0.54, color: text };
  // Gives a white emoji, such as a tooth or a plate, an edge against a pale tile.
  const edge = {
    textShadowColor: scrim,
    textShadowOffset: { width: 0, height: 0.5 },
    textShadowRadius: 2,
  };
  return (
    <View
      aria-hidden
      style={[styles.tile, shape, color !== null && { backgroundColor: tintOf(color, 0.34) }]}
    >
      <Text allowFontScaling={false} style={[foreground, edge]}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
