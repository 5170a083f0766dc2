import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, PASTELS, usePalette, type Tone } from '../../theme';

interface Props {
  value: number;
  total: number;
  /** What a screen reader says, in place of a percentage. */
  label: string;
  color?: string;
  track?: Tone;
  height?: number;
}

export function LinearProgress({
  value,
  total,
  label,
  color = PASTELS.green,
  track = 'sunken',
  height = 16,
}: Props): ReactElement {
  const palette = usePalette();
  const share = total > 0 ? Math.min(1, value / total) : 0;
  const fill = {
    width: `${share * 100}%`,
    minWidth: share > 0 ? height : 0,
    backgroundColor: color,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.track, { height, backgroundColor: palette[track] }]}
    >
      <View style={[styles.fill, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.round },
  fill: { height: '100%', borderRadius: radii.round },
});
