import type { ComponentProps, ReactElement } from 'react';
import { radii, raisedSurface, space, themedStyles, usePalette, type Tone } from '../../theme';
import { Column } from '../layout/Stack';

interface Props extends ComponentProps<typeof Column> {
  /** A coloured ground in place of white; `accentFill` makes the hero card. */
  background?: Tone;
}

export function Panel({ background, style, ...column }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const colored = background && {
    backgroundColor: palette[background],
    borderColor: palette[background],
  };
  return <Column {...column} style={[styles.panel, colored, style]} />;
}

const useStyles = themedStyles((palette) => ({
  panel: { ...raisedSurface(palette), borderRadius: radii.card, padding: space.lg },
}));
