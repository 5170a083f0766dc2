import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The phone's reduce-motion setting. */
export const useReducedMotion = create<boolean>(() => false);

const follow = (isOn: boolean): void => useReducedMotion.setState(isOn, true);
void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
