import { AREAS, type Area, type Day, type DayRange, type TaskInstance } from '../model/entities';
import { isWithin } from './days';

export interface Tally {
  scheduled: number;
  done: number;
  /** Unfinished through no lapse of the child's: claimed or excused. */
  forgiven: number;
}

export const EMPTY_TALLY: Tally = { scheduled: 0, done: 0, forgiven: 0 };

export function tallyOf(instances: readonly Pick<TaskInstance, 'status' | 'excused'>[]): Tally {
  const unfinished = instances.filter(({ status }) => status !== 'done');
  return {
    scheduled: instances.length,
    done: instances.length - unfinished.length,
    forgiven: unfinished.filter(({ status, excused }) => status === 'claimed' || excused).length,
  };
}

export function isAllDone({ scheduled, done }: Tally): boolean {
  return scheduled > 0 && done === scheduled;
}

/** Null where nothing was scheduled. Rounding never turns "some" into 0 or "most" into 100. */
export function percentOf({ scheduled, done }: Tally): number | null {
  if (scheduled === 0) return null;
  const percent = Math.round((done / scheduled) * 100);
  return done === 0 || done === scheduled ? percent : Math.min(99, Math.max(1, percent));
}

export function isRestDay(day: Day, restDays: readonly DayRange[]): boolean {
  return restDays.some((range) => isWithin(day, range));
}

/** One child's instances without those of unfinished rest days, which count as days with no tasks. */
export function countedInstances(
  instances: readonly TaskInstance[],
  restDays: readonly DayRange[],
): TaskInstance[] {
  const blankDays = new Set(
    instances
      .filter(({ status, date }) => status !== 'done' && isRestDay(date, restDays))
      .map(({ date }) => date),
  );
  return instances.filter(({ date }) => !blankDays.has(date));
}

export interface AreaTally extends Tally {
  area: Area;
}

export function areaTalliesOf(instances: readonly TaskInstance[]): AreaTally[] {
  return AREAS.map((area) => ({
    area,
    ...tallyOf(instances.filter((instance) => instance.area === area)),
  }));
}

export interface AreaHighlights {
  strongest: AreaTally;
  toSupport: AreaTally;
}

/** Null where the areas that had tasks are all equal. */
export function areaHighlightsOf(tallies: readonly AreaTally[]): AreaHighlights | null {
  const byRate = (a: Tally, b: Tally): number => a.done * b.scheduled - b.done * a.scheduled;
  const ascending = tallies.filter(({ scheduled }) => scheduled > 0).sort(byRate);
  const toSupport = ascending[0];
  const strongest = ascending.at(-1);
  if (!toSupport || !strongest || byRate(toSupport, strongest) === 0) return null;
  return { strongest, toSupport };
}
