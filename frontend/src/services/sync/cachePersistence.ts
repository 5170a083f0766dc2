import { markedIdOf, pruneCache, type OwnParent, type QueuedMark } from '@aile-panosu/core';
import { eraseCache } from '../../storage/records';
import { readCache, writeCache } from '../../storage/storedCache';
import { eraseMarks } from '../../storage/storedMarks';
import { useAccountStore } from '../../store/accountStore';
import { useClockStore } from '../../store/clockStore';
import { useFamilyStore } from '../../store/familyStore';
import { useQueueStore } from '../../store/queueStore';
import { oneAtATime } from '../oneAtATime';

/** Storing a large cache costs more than a tap, so it waits for a pause in a run of taps. */
const DEBOUNCE_MS = 1000;

/** Accepted by the server, and still stored because the stored cache lacks their effect. */
const deliveredMarks: QueuedMark[] = [];
let saveTimer: ReturnType<typeof setTimeout> | undefined;

async function storeCache(delivered: QueuedMark[]): Promise<void> {
  const { parent } = useAccountStore.getState();
  const { cache } = useFamilyStore.getState();
  if (!parent || !cache) return eraseCache();
  const { skewMs, today } = useClockStore.getState();
  // With its row at hand, a mark that is read again after a crash adds no points twice.
  const markedIds = [...delivered, ...useQueueStore.getState().marks].map(markedIdOf);
  const pruned = pruneCache(cache, markedIds);
  // On a full disk the cache gives way: the server has it all, and unsent marks need the room.
  await writeCache({ parentId: parent.userId, cache: pruned, clock: { skewMs, today } }).catch(
    eraseCache,
  );
}

/** Stores the cache as it is now, and only then lets go of the marks that it holds. */
export const saveCache = oneAtATime(async () => {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const delivered = deliveredMarks.splice(0);
  await storeCache(delivered);
  await eraseMarks(delivered);
});

function saveCacheSoon(): void {
  clearTimeout(saveTimer);
  saveTimer = setTimeout(() => void saveCache(), DEBOUNCE_MS);
}

/** For an app that is leaving the screen, where timers may never fire. */
export function flushCacheSave(): void {
  if (saveTimer !== undefined) void saveCache();
}

export function eraseMarkAfterCacheSave(mark: QueuedMark): void {
  deliveredMarks.push(mark);
  saveCacheSoon();
}

/** Reads this parent's stored cache, and from then on stores every change to it. */
export async function persistCache(parent: OwnParent | null): Promise<void> {
  const stored = await readCache().catch(() => null);
  const familyId = stored?.cache.lists.families[0]?.id;
  if (stored && stored.parentId === parent?.userId && familyId === parent.familyId) {
    useClockStore.setState(stored.clock);
    useFamilyStore.setState({ cache: stored.cache });
  } else {
    await eraseCache();
  }
  useFamilyStore.subscribe(saveCacheSoon);
  useClockStore.subscribe(({ skewMs, today }, before) => {
    if (skewMs !== before.skewMs || today !== before.today) saveCacheSoon();
  });
}
