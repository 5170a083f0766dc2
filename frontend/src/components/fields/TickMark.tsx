import type { ReactElement } from 'react';
import { corner, themedStyles } from '../../theme';
import { Column } from '../layout/Flow';
import { Glyph } from '../text/Glyph';

interface Props {
  state: 'open' | 'waiting' | 'ticked';
  size?: number;
}

/** An empty ring, an hourglass or a tick: the state shows by shape as well as colour. */
export function TickMark({ state, size = 32 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column centered style={[styles.ring, styles[state], { width: size, height: size }]}>
      {state === 'ticked' && <Glyph name="checkmark" size={size * 0.68} tone="onFill" />}
      {state === 'waiting' && <Glyph name="hourglass" size={size * 0.52} tone="waiting" />}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { borderWidth: 2, borderRadius: corner.round },
  open: { borderColor: palette.outline },
  waiting: { borderColor: palette.waiting, backgroundColor: palette.waitingSoft },
  ticked: { borderColor: palette.growthFill, backgroundColor: palette.growthFill },
}));
