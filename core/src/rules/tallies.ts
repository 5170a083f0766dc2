import {
  AREAS,
  type Area,
  type Day,
  type DayRange,
  type RestDay,
  type TaskInstance,
} from '../model/entities';
import { isWithin } from './days';

export interface Tally {
  scheduled: number;
  done: number;
  /** Unfinished through no lapse of the child's: claimed or excused. */
  forgiven: number;
}

export const EMPTY_TALLY: Tally = { scheduled: 0, done: 0, forgiven: 0 };

/** Whether it has a part in completing its day. A one-off belongs to no day. */
export function isRequired({ status, skipped, once, extra }: TaskInstance): boolean {
  return !once && (status === 'done' || !(skipped || extra));
}

/** An extra task shows in the figures for as long as the child can still do it. */
function isCounted({ status, skipped, once, extra }: TaskInstance): boolean {
  return status === 'done' || !(skipped || once || (extra && status === 'missed'));
}

export function tallyOf(instances: readonly TaskInstance[]): Tally {
  const counted = instances.filter(isCounted);
  const unfinished = counted.filter(({ status }) => status !== 'done');
  return {
    scheduled: counted.length,
    done: counted.length - unfinished.length,
    forgiven: unfinished.filter(({ status, excused }) => status === 'claimed' || excused).length,
  };
}

/** The tally that says whether a day is complete, and so counts for a streak. */
export function requiredTallyOf(instances: readonly TaskInstance[]): Tally {
  return tallyOf(instances.filter(isRequired));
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

/** The same, given the rest days of all children. */
export function isRestingOn(day: Day, childId: string, restDays: readonly RestDay[]): boolean {
  return restDays.some((rest) => rest.childId === childId && isWithin(day, rest));
}

/** One child's instances without what was left unfinished on rest days. */
export function countedInstances(
  instances: readonly TaskInstance[],
  restDays: readonly DayRange[],
): TaskInstance[] {
  return instances.filter(({ status, date }) => status === 'done' || !isRestDay(date, restDays));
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
