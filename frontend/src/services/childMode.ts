import { toldAfter, type Day } from '@aile-panosu/core';
import { keepOnPhone } from '../storage/keepOnPhone';
import { readRecord } from '../storage/records';
import { useAccountStore } from '../store/accountStore';
import { useChildModeStore, useToldStore } from '../store/childModeStore';
import { useFamilyStore } from '../store/familyStore';
import { clearNotice } from '../store/noticeStore';
import { forgetAddress, watchStoredElsewhere } from './device/waysOut';
import { openApp } from './lifecycle';

const MODE_KEY = 'aile.childMode';
const TOLD_KEY = 'aile.told';

export function enterChildMode(childId: string): void {
  clearNotice();
  forgetAddress();
  useChildModeStore.setState({ childId });
}

export function leaveChildMode(): void {
  forgetAddress();
  useChildModeStore.setState({ childId: null });
}

export function noteTold(childId: string, today: Day, keys?: string[]): void {
  useToldStore.setState((told) => ({ [childId]: toldAfter(told[childId], today, keys) }));
}

/** With the sign-in go the family's data and the PIN. Whoever signs in next knows a password. */
function forgetWithoutFamily(): void {
  if (useAccountStore.getState().parent?.familyId) return;
  useChildModeStore.setState(useChildModeStore.getInitialState());
  useToldStore.setState({}, true);
}

function forgetErasedChildren(): void {
  const children = useFamilyStore.getState().cache?.lists.children;
  if (!children) return;
  const records = Object.entries(useToldStore.getState());
  const kept = records.filter(([childId]) => children.some(({ id }) => id === childId));
  if (kept.length < records.length) useToldStore.setState(Object.fromEntries(kept), true);
}

async function followStoredMode(): Promise<void> {
  useChildModeStore.setState((await readRecord<object>(MODE_KEY)) ?? {});
}

export async function restoreChildMode(): Promise<void> {
  await Promise.all([
    keepOnPhone(MODE_KEY, useChildModeStore),
    keepOnPhone(TOLD_KEY, useToldStore),
  ]);
  watchStoredElsewhere(MODE_KEY, () => void followStoredMode());
  await openApp();
  forgetWithoutFamily();
  useAccountStore.subscribe(forgetWithoutFamily);
  useFamilyStore.subscribe(forgetErasedChildren);
}
