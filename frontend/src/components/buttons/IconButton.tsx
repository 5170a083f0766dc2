import type { ReactElement } from 'react';
import { radii, sizes, raisedSurface, themedStyles } from '../../theme';
import { Icon, type IconName } from '../text/Icon';
import { AppPressable } from './AppPressable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, size = sizes.touch, ...press }: Props): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      {...press}
      style={[styles.disc, { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} tone="accent" />
    </AppPressable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    ...raisedSurface(palette),
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
