import {
  nextMidnight,
  previewMark,
  shownTapIds,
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

/** Shows a mark at once and sends it when it can. False, with a toast, where the rules refuse it. */
function tap(
  markOf: (stamp: Pick<QueuedMark, 'parentId' | 'at'>) => QueuedMark,
  known: Instant[] = [],
): boolean {
  const { parent } = useAccountStore.getState();
  const { preview } = useViewStore.getState();
  if (!parent || !preview) return false;

  const mark = markOf({ parentId: parent.userId, at: tapTimeAfter(known, nextMidnight(preview)) });
  const outcome = previewMark(preview, mark);
  if ('refusal' in outcome) {
    showToast(refusalMessageOf(mark, outcome.refusal));
    return false;
  }
  enqueue(mark);
  return true;
}

export function markInstance(shown: TaskInstance, status: MarkStatus): boolean {
  // The caller's copy may be a render behind.
  const sameDay = useViewStore.getState().preview?.days[shown.date];
  const instance = sameDay?.find(({ id }) => id === shown.id) ?? shown;
  const undoes = status === 'pending' ? shownTapIds(instance, shown.skipped) : undefined;
  return tap((stamp) => ({ ...stamp, instance, status, undoes }), tapTimesOf(instance));
}

/** A parent's tick, which also hands them a line of praise. */
export function markDone(instance: TaskInstance, birthDate: Day, name?: string): void {
  if (markInstance(instance, 'done')) showToast(praiseFor(instance, birthDate, name), 'praise');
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
