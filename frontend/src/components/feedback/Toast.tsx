import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { hideToast, useToastStore } from '../../store/toastStore';
import { Notice } from './NoticeLayer';

const SHOWN_FOR_MS = { info: 4000, praise: 5000, problem: 8000 };

export function Toast(): ReactElement | null {
  const { toast, clearance } = useToastStore();
  // It comes a frame after the tick that it praises, and goes at once.
  const shown = useDeferredValue(toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast &&
    shown && (
      <Notice text={shown.text} tone={shown.tone} clearance={clearance} onDismiss={hideToast} />
    )
  );
}
