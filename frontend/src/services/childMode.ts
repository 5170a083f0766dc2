import { markNewsSeen, type Day } from '@aile-panosu/core';
import { persistStore } from '../storage/persistStore';
import { readRecord } from '../storage/records';
import { useAccountStore } from '../store/accountStore';
import { useChildModeStore, useSeenNewsStore } from '../store/childModeStore';
import { useFamilyStore } from '../store/familyStore';
import { hideToast } from '../store/toastStore';
import { resetUrl } from './device/history';
import { watchStorageKey } from './device/storageEvents';
import { initApp } from './lifecycle';

const MODE_KEY = 'aile.childMode';
const SEEN_NEWS_KEY = 'aile.told';

export function enterChildMode(childId: string): void {
  hideToast();
  resetUrl();
  useChildModeStore.setState({ childId });
}

export function leaveChildMode(): void {
  resetUrl();
  useChildModeStore.setState({ childId: null });
}

export function recordSeenNews(childId: string, today: Day, keys?: string[]): void {
  useSeenNewsStore.setState((seen) => ({ [childId]: markNewsSeen(seen[childId], today, keys) }));
}

/** With the sign-in go the family's data and the PIN. Whoever signs in next knows a password. */
function forgetWithoutFamily(): void {
  if (useAccountStore.getState().parent?.familyId) return;
  useChildModeStore.setState(useChildModeStore.getInitialState());
  useSeenNewsStore.setState({}, true);
}

function forgetErasedChildren(): void {
  const children = useFamilyStore.getState().cache?.lists.children;
  if (!children) return;
  const records = Object.entries(useSeenNewsStore.getState());
  const kept = records.filter(([childId]) => children.some(({ id }) => id === childId));
  if (kept.length < records.length) useSeenNewsStore.setState(Object.fromEntries(kept), true);
}

async function followStoredMode(): Promise<void> {
  useChildModeStore.setState((await readRecord<object>(MODE_KEY)) ?? {});
}

export async function restoreChildMode(): Promise<void> {
  await Promise.all([
    persistStore(MODE_KEY, useChildModeStore),
    persistStore(SEEN_NEWS_KEY, useSeenNewsStore),
  ]);
  watchStorageKey(MODE_KEY, () => void followStoredMode());
  await initApp();
  forgetWithoutFamily();
  useAccountStore.subscribe(forgetWithoutFamily);
  useFamilyStore.subscribe(forgetErasedChildren);
}
