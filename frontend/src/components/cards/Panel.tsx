import type { ComponentProps, ReactElement } from 'react';
import { corner, raisedSurface, space, themedStyles, usePalette, type Tone } from '../../theme';
import { Column } from '../layout/Flow';

interface Props extends ComponentProps<typeof Column> {
  /** A coloured ground in place of white; `accentFill` makes the hero card. */
  ground?: Tone;
}

export function Panel({ ground, style, ...column }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const colored = ground && { backgroundColor: palette[ground], borderColor: palette[ground] };
  return <Column {...column} style={[styles.panel, colored, style]} />;
}

const useStyles = themedStyles((palette) => ({
  panel: { ...raisedSurface(palette), borderRadius: corner.card, padding: space.lg },
}));
