import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearNotice, useNoticeStore } from '../../store/noticeStore';
import { corner, extent, space, themedStyles } from '../../theme';
import { Callout } from './Callout';

const SHOWN_FOR_MS = { info: 4000, praise: 5000, problem: 8000 };
/** Clear of the tab bar and of a form's footer. */
const LIFT = 88;

/** Taps pass through it, so it never stands between a parent and the next tick. */
export function NoticeToast(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const notice = useNoticeStore((state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(clearNotice, SHOWN_FOR_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View role="status" style={[styles.layer, { bottom: bottom + LIFT }]}>
      {notice && (
        <View style={styles.toast}>
          <Callout text={notice.text} tone={notice.tone} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: extent.sheet,
    borderRadius: corner.tile,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
}));
