import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space } from '../../theme';
import { Copy } from '../text/Copy';
import { Glyph, type GlyphName } from '../text/Glyph';
import { Panel } from './Panel';

interface Props {
  icon: GlyphName;
  figure: string;
  label: string;
}

/** One number with its name. Several share a wrapping `Row`. */
export function FigureTile({ icon, figure, label }: Props): ReactElement {
  return (
    <Panel
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      gap="none"
      centered
      style={styles.tile}
    >
      <Glyph name={icon} tone="accent" />
      <Copy variant="title" centered>
        {figure}
      </Copy>
      <Copy variant="small" tone="muted" centered>
        {label}
      </Copy>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: corner.button,
  },
});
