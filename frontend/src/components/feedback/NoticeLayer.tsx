import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, space, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { Callout } from './Callout';

interface LayerProps {
  isBesideBack?: boolean;
  children: ReactNode;
}

/** It lies over the page's title, so it never stands between a parent and the next tick. */
export function NoticeLayer({ isBesideBack, children }: LayerProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="status"
      style={[styles.layer, { top, left, right }, isBesideBack && styles.besideBack]}
    >
      {children}
    </View>
  );
}

interface NoticeProps extends ComponentProps<typeof Callout> {
  /** The room that it leaves at the right, for the page's buttons. */
  clearance?: number;
  onDismiss: () => void;
}

export function Notice({ clearance = 0, onDismiss, ...callout }: NoticeProps): ReactElement {
  const styles = useStyles();
  const isNarrow = clearance > 0;
  return (
    <View style={[styles.lane, isNarrow && { paddingRight: clearance + space.md }]}>
      <AppPressable onPress={onDismiss} style={styles.notice}>
        <Callout minHeight={sizes.button} isNarrow={isNarrow} {...callout} />
      </AppPressable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: {
    position: 'absolute',
    padding: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  lane: { alignItems: 'center', pointerEvents: 'box-none' },
  besideBack: { marginLeft: space.lg + sizes.touch },
  notice: {
    width: '100%',
    maxWidth: sizes.sheet,
    borderRadius: radii.tile,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
}));
