import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearNotice, useNoticeStore } from '../../store/noticeStore';
import { corner, extent, space, themedStyles } from '../../theme';
import { Tappable } from '../buttons/Tappable';
import { Callout } from './Callout';

const SHOWN_FOR_MS = { info: 4000, praise: 5000, problem: 8000 };
/** It lies over the page's title, so it never stands between a parent and the next tick. */
export function NoticeToast({ isBesideBack }: { isBesideBack: boolean }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const notice = useNoticeStore((state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(clearNotice, SHOWN_FOR_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View
      role="status"
      style={[styles.layer, { top, left, right }, isBesideBack && styles.besideBack]}
    >
      {notice && (
        <Tappable onPress={clearNotice} style={styles.toast}>
          <Callout minHeight={extent.button} text={notice.text} tone={notice.tone} />
        </Tappable>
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
  besideBack: { marginLeft: space.lg + extent.touch },
  toast: {
    width: '100%',
    maxWidth: extent.sheet,
    borderRadius: corner.tile,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
}));
