import { openingSlotOf, todayEntriesOf, type Slot, type TaskEntry } from '@aile-panosu/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { lastPressAt } from '../../components/buttons/ghostTaps';
import { useTodaySummary } from '../../hooks/data';
import { noteRowsMoved } from '../../hooks/useSteadyToggle';
import { watchForeground } from '../../services/device/foreground';
import { trySync } from '../../services/sync/changes';
import { useClockStore } from '../../store/clockStore';
import { useFamilyStore, utcOffsetOf } from '../../store/familyStore';
import { readFamilyView } from '../../store/viewStore';

/** Fewer tasks than this fit on one screen. */
const LONG_DAY_FROM = 7;
/** After this long without a tap, no thumb is on its way. */
const AT_REST_MS = 60_000;

export type BoardView = 'day' | Slot | 'claims';

interface Choice {
  view: BoardView;
  childId: string | null;
  /** Rises whenever the rows are to be arranged afresh. */
  arrangement: number;
}

interface BoardViewState extends Choice {
  isLongDay: boolean;
  choose: (choice: Partial<Choice>) => void;
}

interface Now {
  view: BoardView;
  slot: Slot;
  /** Differs where the Board would open differently. */
  signature: string;
}

const isLong = (entries: TaskEntry[]): boolean => entries.length >= LONG_DAY_FROM;

function readNow(): Now {
  const { today, slot } = useClockStore.getState();
  const utcOffsetMinutes = utcOffsetOf(useFamilyStore.getState());
  const entries = todayEntriesOf(readFamilyView(), { today, utcOffsetMinutes });
  const view = (isLong(entries) && openingSlotOf(entries, slot)) || 'day';
  const statuses = isLong(entries) ? entries.map(({ instance }) => instance.status) : [];
  return { view, slot, signature: [view, ...statuses].join() };
}

/**
 * The Board opens on what is left to do now: at a start, after a while away and in a new slot. It
 * opens from the cache, and once more if the server knows better. A tap ends all that.
 */
export function useBoardView(): BoardViewState {
  const [atFirst] = useState(readNow);
  const [choice, setChoice] = useState<Choice>({
    view: atFirst.view,
    childId: null,
    arrangement: 0,
  });
  const opened = useRef({ ...atFirst, at: 0 });

  function choose(change: Partial<Choice>): void {
    opened.current.signature = '';
    setChoice((before) => ({ ...before, ...change, arrangement: before.arrangement + 1 }));
  }

  const showNow = useEffectEvent(() => {
    const now = readNow();
    if (now.signature !== opened.current.signature) {
      noteRowsMoved();
      choose({ view: now.view, childId: null });
    }
    opened.current = { ...now, at: Date.now() };
  });

  useEffect(() => {
    const isAtRest = (): boolean => Date.now() - lastPressAt() >= AT_REST_MS;
    async function catchUp(): Promise<void> {
      const pressBefore = lastPressAt();
      opened.current.at = Date.now();
      await trySync();
      if (lastPressAt() === pressBefore) showNow();
    }
    void catchUp();
    const stops = [
      watchForeground((isInFront) => {
        if (!isInFront || !isAtRest()) return;
        showNow();
        void catchUp();
      }),
      // The clock speaks each minute.
      useClockStore.subscribe(({ slot }) => {
        const isDue = slot !== opened.current.slot && Date.now() - opened.current.at >= AT_REST_MS;
        if (isDue && isAtRest()) showNow();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  return { ...choice, choose, isLongDay: useTodaySummary(isLong) };
}
