import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, stylesBy, type Gap } from '../../theme';

interface Props extends ViewProps {
  gap?: Gap | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  centered?: boolean;
}

export function Column({ gap = 'md', grow, centered, style, ...view }: Props): ReactElement {
  const spaced = gap !== 'none' && spacedBy(gap);
  return (
    <View {...view} style={[spaced, grow && styles.grow, centered && styles.centered, style]} />
  );
}

export function Row({ wrap, style, ...column }: Props & { wrap?: boolean }): ReactElement {
  return <Column {...column} style={[styles.row, wrap && styles.wrap, style]} />;
}

const spacedBy = stylesBy((gap: Gap) => ({ gap: space[gap] }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
