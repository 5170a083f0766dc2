import type { ReactElement } from 'react';
import { corner, extent, raisedSurface, themedStyles } from '../../theme';
import { Glyph, type GlyphName } from '../text/Glyph';
import { Tappable } from './Tappable';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => unknown;
  size?: number;
  disabled?: boolean;
}

export function RoundButton({ icon, label, size = extent.touch, ...press }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...press} style={[styles.disc, { width: size, height: size }]}>
      <Glyph name={icon} size={size / 2} tone="accent" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    ...raisedSurface(palette),
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
