import { openingSlotOf, todayEntriesOf, type Slot } from '@aile-panosu/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { msSinceLastPress } from '../../components/buttons/ghostTaps';
import { useCurrentSlot, useToday, useTodaySummary, useUtcOffset } from '../../hooks/data';
import { useClockStore } from '../../store/clockStore';
import { readFamilyView } from '../../store/viewStore';

/** Fewer tasks than this fit on one screen. */
const LONG_DAY_FROM = 7;
/** After this long without a tap, no thumb is on its way. */
const AT_REST_MS = 60_000;

export type BoardView = 'day' | Slot | 'claims';

interface BoardViewState {
  view: BoardView;
  setView: (view: BoardView) => void;
  isLongDay: boolean;
}

/** The Board opens on what is left to do now, and follows the clock only while nobody is tapping. */
export function useBoardView(): BoardViewState {
  const clock = { today: useToday(), utcOffsetMinutes: useUtcOffset() };
  const slot = useCurrentSlot();
  const isLongDay = useTodaySummary((entries) => entries.length >= LONG_DAY_FROM);
  const viewAt = (present: Slot): BoardView =>
    (isLongDay && openingSlotOf(todayEntriesOf(readFamilyView(), clock), present)) || 'day';
  const [view, setView] = useState(() => viewAt(slot));
  const followed = useRef(slot);

  const followClock = useEffectEvent(({ slot: present }: { slot: Slot }) => {
    if (present === followed.current || msSinceLastPress() < AT_REST_MS) return;
    followed.current = present;
    setView(viewAt(present));
  });
  // The clock speaks each minute, and when the app comes back to the screen.
  useEffect(() => useClockStore.subscribe((now) => followClock(now)), []);

  return { view, setView, isLongDay };
}
