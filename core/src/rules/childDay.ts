import { SLOTS, type Day, type Slot, type TaskInstance } from '../model/entities';
import { daysBetween } from './days';
import { isToDo } from './schedule';
import { isAllDone, requiredTallyOf, tallyOf } from './tallies';

const WELCOME_BACK_AFTER_DAYS = 3;

export type DayMood = 'allDone' | 'allClaimed' | 'claimed' | 'rest' | 'free' | 'back' | 'hello';

interface ChildVisit {
  today: Day;
  lastVisit: Day;
  isRest: boolean;
  /** The instance that the child tapped last. */
  tappedId: string | null;
}

/** What there is to say to a child about today. Nothing here speaks of what is left to do. */
export function dayMoodOf(instances: readonly TaskInstance[], visit: ChildVisit): DayMood {
  const isComplete = [requiredTallyOf(instances), tallyOf(instances)].some(isAllDone);
  const claims = instances.filter(({ status }) => status === 'claimed');
  if (claims.length === 0 && isComplete) return 'allDone';
  if (claims.length > 0 && !instances.some(isToDo)) return 'allClaimed';
  if (claims.some(({ id }) => id === visit.tappedId)) return 'claimed';
  if (visit.isRest) return 'rest';
  if (instances.every(({ skipped }) => skipped)) return 'free';
  return daysBetween(visit.lastVisit, visit.today) >= WELCOME_BACK_AFTER_DAYS ? 'back' : 'hello';
}

/** The present slot, those to come, and then the earlier ones, which are still open. */
export function slotsFrom(present: Slot): Slot[] {
  const index = SLOTS.indexOf(present);
  return [...SLOTS.slice(index), ...SLOTS.slice(0, index)];
}
