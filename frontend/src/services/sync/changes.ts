import {
  emptyCache,
  canMerge,
  mergeChanges,
  pruneCache,
  type ChangeSet,
  type FamilyCache,
} from '@aile-panosu/core';
import { getChanges } from '../../api/families';
import { ignoreRequestError } from '../../api/requestError';
import { useFamilyStore } from '../../store/familyStore';
import { alignClock, withClockSync } from '../clock';
import { oneAtATime } from '../oneAtATime';
import { clearServerQueries } from './serverQueries';

type Pages = [ChangeSet, ...ChangeSet[]];

const currentCache = (): FamilyCache | null => useFamilyStore.getState().cache;

function publish(cache: FamilyCache, pages: Pages): void {
  const before = currentCache();
  if (cache !== before) useFamilyStore.setState({ cache });
  alignClock();
  const hasLostHistory = pages.some(({ removed }) =>
    removed.some(({ kind }) => kind === 'children' || kind === 'instances'),
  );
  if (hasLostHistory || cache.epoch !== before?.epoch) clearServerQueries();
}

/** All that changed after a cache, or a first sync without one. Null where the cache is void. */
async function fetchPages(cache: FamilyCache | null): Promise<Pages | null> {
  const fetchPage = (since: number): Promise<ChangeSet> =>
    withClockSync(() => getChanges(since, cache === null));
  let page = await fetchPage(cache?.cursor ?? 0);
  // A database that was put back from a dump or a disk snapshot keeps its epoch.
  if (cache && page.cursor < cache.cursor) return null;
  const { epoch } = cache ?? page;
  const pages: Pages = [page];
  while (page.more && page.epoch === epoch) {
    page = await fetchPage(page.cursor);
    pages.push(page);
  }
  return page.epoch === epoch ? pages : null;
}

/** Pages are merged together, so that no screen shows a balance without its instances. */
async function syncFrom(cache: FamilyCache | null): Promise<void> {
  const pages = await fetchPages(cache);
  if (!pages) return syncFrom(null);
  if (!cache) return publish(pruneCache(pages.reduce(mergeChanges, emptyCache(pages[0]))), pages);
  // Pushes may have moved the cache on meanwhile, or the parent may have left the family.
  const latest = currentCache();
  if (latest) publish(pages.reduce(mergeChanges, latest), pages);
}

/** Once it resolves, the cache holds all that the server had when it was called. */
export const syncFamily = oneAtATime(() => syncFrom(currentCache()));

/** For a sync that the next poll can make up for. */
export function trySync(): Promise<void> {
  return syncFamily().catch(ignoreRequestError);
}

/** The one way in for replies and pushes. Once it resolves, the cache holds their effect. */
export async function applyChanges(changes: ChangeSet): Promise<void> {
  const cache = currentCache();
  if (cache && canMerge(cache, changes)) publish(mergeChanges(cache, changes), [changes]);
  else await syncFamily();
}
