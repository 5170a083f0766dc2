import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The phone's reduce-motion setting. */
export const usePrefersStillness = create<boolean>(() => false);

const follow = (isOn: boolean): void => usePrefersStillness.setState(isOn, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
