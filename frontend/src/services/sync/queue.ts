import type { ChangeSet, QueuedMark } from '@aile-panosu/core';
import { putMark } from '../../api/instances';
import { deleteBonus, putBonus } from '../../api/points';
import { RequestError, ignoreRequestError, type RequestErrorCode } from '../../api/requestError';
import { postWithdrawal } from '../../api/rewards';
import { translate } from '../../locales/i18n';
import { eraseMarks, markKeyOf, readMarks, writeMark } from '../../storage/storedMarks';
import { useAccountStore } from '../../store/accountStore';
import { useQueueStore } from '../../store/queueStore';
import { showToast } from '../../store/toastStore';
import { withClockSync } from '../clock';
import { afterFrame } from '../device/afterFrame';
import { createBackoff } from './backoff';
import { eraseMarkAfterCacheSave } from './cachePersistence';
import { applyChanges, trySync } from './changes';
import { reportRefusal } from './refusals';

/** These say nothing about the mark itself, so it stays in the queue. */
const RETRYABLE: RequestErrorCode[] = [
  'offline',
  'timeout',
  'rate_limited',
  'server_fault',
  'clock_wrong',
  'unauthorized',
  'app_outdated',
];

/** Every mark that this sign-in has queued, so that none is taken from storage a second time. */
const seenKeys = new Set<string>();
const unstoredMarks = new WeakSet<QueuedMark>();
const backoff = createBackoff(trySendQueue);
let delivery: Promise<void> | undefined;

const oldestMark = (): QueuedMark | undefined => useQueueStore.getState().marks[0];

function addToQueue(added: QueuedMark[]): void {
  for (const mark of added) seenKeys.add(markKeyOf(mark));
  useQueueStore.setState(({ marks }) => ({
    marks: [...marks, ...added].sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at)),
  }));
}

function takeFromQueue(mark: QueuedMark): void {
  useQueueStore.setState(({ marks }) => ({
    marks: marks.filter((other) => other !== mark),
    isStalled: false,
  }));
}

function callFor(mark: QueuedMark): Promise<ChangeSet> {
  if ('requestId' in mark) return postWithdrawal(mark.requestId);
  if ('bonus' in mark)
    return mark.status === 'given' ? putBonus(mark.bonus) : deleteBonus(mark.bonus.id, mark.at);
  const {
    instance: { id, taskId, date },
    status,
    at,
    undoes,
  } = mark;
  return putMark(id, { taskId, date, status, at, undoes });
}

/** Null where the server refused the mark, which is then rolled back. */
async function sendMark(mark: QueuedMark): Promise<ChangeSet | null> {
  try {
    return await withClockSync(() => callFor(mark));
  } catch (error) {
    if (!(error instanceof RequestError) || RETRYABLE.includes(error.code)) throw error;
    takeFromQueue(mark);
    reportRefusal(mark, error.code);
    await eraseMarks([mark]);
    // The preview allowed what the server did not, so the cache is probably behind.
    void trySync();
    return null;
  }
}

async function deliver(mark: QueuedMark): Promise<void> {
  try {
    const changes = await sendMark(mark);
    if (changes) {
      await applyChanges(changes);
      takeFromQueue(mark);
      eraseMarkAfterCacheSave(mark);
    }
    backoff.reset();
  } catch (error) {
    useQueueStore.setState(({ marks }) => ({ isStalled: marks.length > 0 }));
    backoff.retryLater();
    throw error;
  } finally {
    delivery = undefined;
  }
}

/** Sends the marks one by one, in order. Resolves once none is left. */
export async function sendQueue(): Promise<void> {
  for (let mark = oldestMark(); mark; mark = oldestMark()) {
    await (delivery ??= deliver(mark));
  }
}

export function trySendQueue(): void {
  sendQueue().catch(ignoreRequestError);
}

export function enqueue(mark: QueuedMark): void {
  addToQueue([mark]);
  unstoredMarks.add(mark);
  // A mark that cannot be stored is safe only once the server has it.
  writeMark(mark)
    .then(() => unstoredMarks.delete(mark), sendQueue)
    .catch(() => showToast(translate('failure.not_stored'), 'problem'));
  afterFrame(trySendQueue);
}

export function hasUnstoredMarks(): boolean {
  return useQueueStore.getState().marks.some((mark) => unstoredMarks.has(mark));
}

/** Takes up the marks that an earlier run, an ended sign-in or another tab has stored. */
export async function loadStoredMarks(): Promise<void> {
  const { token, parent } = useAccountStore.getState();
  const stored = parent ? await readMarks(parent.userId) : [];
  const unseen = stored.filter((mark) => !seenKeys.has(markKeyOf(mark)));
  if (unseen.length > 0 && useAccountStore.getState().token === token) addToQueue(unseen);
}

/** Empties the queue in memory. What is stored waits for its parent's next sign-in. */
export function unloadQueue(): void {
  backoff.reset();
  seenKeys.clear();
  useQueueStore.setState({ marks: [], isStalled: false });
}
