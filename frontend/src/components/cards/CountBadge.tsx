import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, space, themedStyles } from '../../theme';
import { AppText } from '../text/AppText';

/** How many things wait for a parent. It lies on its holder's corner, and takes no room. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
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
    right: -space.xs,
    minWidth: 20,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: palette.star,
  },
}));
