import { applyMark, tapIdOf, wallClockAt } from '../src';
import { instanceWith, MONDAY, TUESDAY } from './samples';

const dayOf = (instant) => wallClockAt(instant, 180).day;
const tap =
  (status) =>
  (time, day = MONDAY) => ({ status, at: new Date(`${day}T${time}+03:00`).toISOString() });
export const [done, undo, claim, handBack, skip] = [
  'done',
  'pending',
  'claimed',
  'returned',
  'skipped',
].map(tap);
export const byPartner = (mark) => ({ ...mark, parentId: 'partner' });
/** An undo as the app sends it, naming the taps that its phone showed. */
export const undoOf = (time, ...shown) => ({
  ...undo(time),
  undoes: shown.map(({ at, parentId = 'founder' }) => tapIdOf(at, parentId)),
});

/** Delivers marks for Monday's 10-point task in the order given, and keeps the child's balance. */
export function deliver(marks, { today = MONDAY, spent = 0, instance: start } = {}) {
  let instance = start ?? instanceWith({ status: today === MONDAY ? 'pending' : 'missed' });
  const balance = () => instance.pointsAwarded - spent;
  const refusals = [];
  for (const { parentId = 'founder', ...mark } of marks) {
    const context = { today, balance: balance(), parentId, dayOf };
    const outcome = applyMark(Object.freeze(instance), mark, context);
    if ('refusal' in outcome) refusals.push(outcome.refusal);
    else instance = outcome.instance;
  }
  return { ...instance, balance: balance(), refusals };
}
export const onTuesday = (...marks) => deliver(marks, { today: TUESDAY });
