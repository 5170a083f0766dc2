import {
  nextMidnight,
  previewMark,
  type Day,
  type Instant,
  type MarkStatus,
  type TaskInstance,
} from '@aile-panosu/core';
import { praiseFor } from '../locales/praise';
import { useAccountStore } from '../store/accountStore';
import { useQueueStore } from '../store/queueStore';
import { showToast } from '../store/toastStore';
import { useViewStore } from '../store/viewStore';
import { serverNow } from './clock';
import { enqueue, showMarkError } from './sync/queue';

/** Later than every tap that the phone knows of, so that what a parent does last also wins. */
function tapTimeOn({ markedAt, claimedAt, returnedAt }: TaskInstance, midnight: Instant): Instant {
  const earlierTaps = [markedAt, claimedAt, returnedAt, useQueueStore.getState().marks.at(-1)?.at];
  // Only a wrong clock can have dated a tap after tonight.
  const justAfter = earlierTaps.map((at) => (at && at < midnight ? Date.parse(at) + 1 : 0));
  return new Date(Math.max(serverNow(), ...justAfter)).toISOString();
}

/** Shows a mark at once and sends it when it can. False, with a toast, where the rules refuse it. */
export function markInstance(instance: TaskInstance, status: MarkStatus): boolean {
  const { parent } = useAccountStore.getState();
  const { preview } = useViewStore.getState();
  if (!parent || !preview) return false;

  // The caller's copy may be a render behind.
  const current = preview.days[instance.date]?.find(({ id }) => id === instance.id) ?? instance;
  const at = tapTimeOn(current, nextMidnight(preview));
  const mark = { parentId: parent.userId, instance: current, status, at };
  const outcome = previewMark(preview, mark);
  if ('refusal' in outcome) {
    showMarkError(outcome.refusal);
    return false;
  }
  enqueue(mark);
  return true;
}

/** A parent's tick, which also hands them a line of praise. */
export function markDone(instance: TaskInstance, birthDate: Day, name?: string): void {
  if (markInstance(instance, 'done')) showToast(praiseFor(instance, birthDate, name), 'praise');
}
