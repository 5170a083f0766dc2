import {
  isInSmallHours,
  slotAt,
  wallClockAt,
  type ChangeSet,
  type Day,
  type WallClock,
} from '@aile-panosu/core';
import { useClockStore } from '../store/clockStore';
import { useFamilyStore, utcOffsetOf } from '../store/familyStore';
import { phoneNow } from './device/phoneClock';

const MINUTE_MS = 60_000;

/** The time on the server's clock, as well as the phone knows it. */
export function serverNow(): number {
  return phoneNow() + useClockStore.getState().skewMs;
}

function familyClockAt(instant: number): WallClock {
  return wallClockAt(instant, utcOffsetOf(useFamilyStore.getState()));
}

/** Works out the day and the slot again. A phone's clock that is set back keeps the day. */
export function advanceClock(shownDay: Day = useClockStore.getState().today): void {
  const { day, time } = familyClockAt(serverNow());
  const settledDay = useFamilyStore.getState().cache?.today ?? day;
  const today = [settledDay, shownDay].reduce((a, b) => (a > b ? a : b), day);
  useClockStore.setState({ today, slot: slotAt(time), isSmallHours: isInSmallHours(time) });
}

/**
 * After word from the server. Only this takes back a day that a wrong clock showed too early,
 * since the server would refuse every mark made on it.
 */
export function alignClock(): void {
  const isTooEarly = useClockStore.getState().today > familyClockAt(serverNow() + MINUTE_MS).day;
  advanceClock(isTooEarly ? familyClockAt(serverNow()).day : undefined);
}

/**
 * Makes a call and corrects the clock by its reply. The server read its clock between sending and
 * receiving, so the correction is the least that fits, and a slow reply spoils nothing.
 */
export async function withClockSync(request: () => Promise<ChangeSet>): Promise<ChangeSet> {
  const sentAt = phoneNow();
  const changes = await request();
  const readAt = Date.parse(changes.now);
  useClockStore.setState(({ skewMs }) => ({
    skewMs: Math.max(readAt - phoneNow(), Math.min(readAt - sentAt, skewMs)),
  }));
  return changes;
}

/** Advances the clock as each minute starts, and so at the family's midnight. */
export function runClock(onMinute: () => void): void {
  setTimeout(
    () => {
      advanceClock();
      runClock(onMinute);
      onMinute();
    },
    MINUTE_MS - (serverNow() % MINUTE_MS),
  );
}
