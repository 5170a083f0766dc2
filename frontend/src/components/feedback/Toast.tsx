import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toastStore';
import { radii, sizes, space, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { Callout } from './Callout';

const SHOWN_FOR_MS = { info: 4000, praise: 5000, problem: 8000 };
/** It lies over the page's title, so it never stands between a parent and the next tick. */
export function Toast({ isBesideBack }: { isBesideBack: boolean }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      style={[styles.layer, { top, left, right }, isBesideBack && styles.besideBack]}
    >
      {toast && (
        <AppPressable onPress={hideToast} style={styles.toast}>
          <Callout minHeight={sizes.button} text={toast.text} tone={toast.tone} />
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: {
    position: 'absolute',
    padding: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  besideBack: { marginLeft: space.lg + sizes.touch },
  toast: {
    width: '100%',
    maxWidth: sizes.sheet,
    borderRadius: radii.tile,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
}));
