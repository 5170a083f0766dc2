import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, space, themedStyles } from '../../theme';
import { AppText } from '../text/AppText';

interface Props {
  count: number;
  /** How far it sticks out at the right. */
  overhang?: number;
}

/** How many things wait for a parent. It lies on its holder's corner, and takes no room. */
export function CountBadge({ count, overhang = space.xs }: Props): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { right: -overhang }]}>
      <AppText variant="caption" tone="onPastel" allowFontScaling={false} centered>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    position: 'absolute',
    top: -space.xs - 2,
    minWidth: 20,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: palette.star,
  },
}));
