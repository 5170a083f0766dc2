import type { ReactElement } from 'react';
import { radii, themedStyles } from '../../theme';
import { Column } from '../layout/Stack';
import { Icon } from '../text/Icon';

interface Props {
  state: 'open' | 'waiting' | 'ticked';
  size?: number;
}

/** An empty ring, an hourglass or a tick: the state shows by shape as well as colour. */
export function CheckIndicator({ state, size = 32 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column centered style={[styles.ring, styles[state], { width: size, height: size }]}>
      {state === 'ticked' && <Icon name="checkmark" size={size * 0.68} tone="onFill" />}
      {state === 'waiting' && <Icon name="hourglass" size={size * 0.52} tone="waiting" />}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { borderWidth: 2, borderRadius: radii.round },
  open: { borderColor: palette.outline },
  waiting: { borderColor: palette.waiting, backgroundColor: palette.waitingSoft },
  ticked: { borderColor: palette.growthFill, backgroundColor: palette.growthFill },
}));
