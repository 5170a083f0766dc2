import {
  nextMidnight,
  previewMark,
  shownTapIds,
  tapIdOf,
  tapTimesOf,
  type Bonus,
  type Day,
  type Instant,
  type MarkStatus,
  type QueuedMark,
  type TaskInstance,
} from '@aile-panosu/core';
import { praiseFor } from '../locales/praise';
import { useAccountStore } from '../store/accountStore';
import { useQueueStore } from '../store/queueStore';
import { showToast } from '../store/toastStore';
import { useViewStore } from '../store/viewStore';
import { serverNow } from './clock';
import { enqueue } from './sync/queue';
import { refusalMessageOf } from './sync/refusals';

/** Later than every tap that the phone knows of, so that what a parent does last also wins. */
function tapTimeAfter(known: Instant[], midnight: Instant): Instant {
  const earlierTaps = [...known, useQueueStore.getState().marks.at(-1)?.at];
  // Only a wrong clock can have dated a tap after tonight.
  const justAfter = earlierTaps.map((at) => (at && at < midnight ? Date.parse(at) + 1 : 0));
  return new Date(Math.max(serverNow(), ...justAfter)).toISOString();
}

interface Tap {
  markOf: (stamp: Pick<QueuedMark, 'parentId' | 'at'>) => QueuedMark;
  /** The times of the taps that it must follow. */
  known?: Instant[];
}

/** Shows marks at once and sends them when it can. Where the rules refuse one, a toast says so and none is made. */
function tapAll(taps: Tap[]): QueuedMark[] {
  const { parent } = useAccountStore.getState();
  let { preview } = useViewStore.getState();
  if (!parent || !preview) return [];

  const marks: QueuedMark[] = [];
  for (const { markOf, known = [] } of taps) {
    const at = tapTimeAfter([...known, ...marks.map((mark) => mark.at)], nextMidnight(preview));
    const mark = markOf({ parentId: parent.userId, at });
    const outcome = previewMark(preview, mark);
    if ('refusal' in outcome) {
      showToast(refusalMessageOf(mark, outcome.refusal));
      return [];
    }
    preview = outcome.cache;
    marks.push(mark);
  }
  marks.forEach(enqueue);
  return marks;
}

const tap = (markOf: Tap['markOf'], known?: Instant[]): boolean =>
  tapAll([{ markOf, known }]).length > 0;

/** An undo takes back the named taps, or else all that show. */
function tapOn(shown: TaskInstance, status: MarkStatus, tapIds?: string[]): Tap {
  // The caller's copy may be a render behind.
  const sameDay = useViewStore.getState().preview?.days[shown.date];
  const instance = sameDay?.find(({ id }) => id === shown.id) ?? shown;
  const undoes =
    status === 'pending' ? (tapIds ?? shownTapIds(instance, shown.skipped)) : undefined;
  return {
    markOf: (stamp) => ({ ...stamp, instance, status, undoes }),
    known: tapTimesOf(instance),
  };
}

export function markInstance(shown: TaskInstance, status: MarkStatus): boolean {
  return tapAll([tapOn(shown, status)]).length > 0;
}

/** A parent's tick, which also hands them a line of praise. */
export function markDone(instance: TaskInstance, birthDate: Day): void {
  if (markInstance(instance, 'done')) showToast(praiseFor(instance, birthDate), 'praise');
}

/** Ticks each, and gives the taps, which `undoTaps` takes back. */
export function markAllDone(instances: TaskInstance[]): string[] {
  const marks = tapAll(instances.map((instance) => tapOn(instance, 'done')));
  return marks.map(({ at, parentId }) => tapIdOf(at, parentId));
}

export function standingTaps(instance: TaskInstance, tapIds: string[]): string[] {
  return shownTapIds(instance, false).filter((id) => tapIds.includes(id));
}

/** Spares every other tick, the other parent's too. */
export function undoTaps(instances: TaskInstance[], tapIds: string[]): void {
  tapAll(instances.map((instance) => tapOn(instance, 'pending', standingTaps(instance, tapIds))));
}

/** Whether what an instance shows comes from a tap on this phone that is still on its way. */
export function hasUnsentMark(instanceId: string): boolean {
  const { marks } = useQueueStore.getState();
  return marks.some((mark) => 'instance' in mark && mark.instance.id === instanceId);
}

export function giveBonus(bonus: Omit<Bonus, 'at' | 'givenBy'>): boolean {
  return tap(({ parentId, at }) => ({
    parentId,
    at,
    status: 'given',
    bonus: { ...bonus, at, givenBy: parentId },
  }));
}

export function takeBackBonus(bonus: Bonus): boolean {
  return tap((stamp) => ({ ...stamp, status: 'takenBack', bonus }), [bonus.at]);
}

export function withdrawRequest(requestId: string): boolean {
  return tap((stamp) => ({ ...stamp, status: 'withdrawn', requestId }));
}
