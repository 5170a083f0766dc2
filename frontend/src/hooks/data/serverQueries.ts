import type { Absence, Day, NoteCounts, PointsPage, ServerInfo, Streaks } from '@aile-panosu/core';
import { useCallback, useEffect, useId } from 'react';
import useSWR from 'swr';
import { getAbout, getNoteCounts } from '../../api/account';
import { getStreaks } from '../../api/children';
import { getPointsPage } from '../../api/points';
import type { RequestError } from '../../api/requestError';
import { readAbsence } from '../../services/restDays';
import { useConnectionStore } from '../../store/connectionStore';
import { useFamilyStore } from '../../store/familyStore';
import { serverAddress } from '../../store/serverStore';
import { useSettledDay } from './status';

/** A run of changes, such as a queue being sent, leads to one read. */
const DEBOUNCE_MS = 150;

export interface ServerQuery<Data> {
  data: Data | undefined;
  /** Set only while there is no data to show. */
  failure: RequestError | undefined;
  retry: () => void;
}

interface KeptQuery<Data> extends ServerQuery<Data> {
  /** The data is that of an earlier read, and the server cannot be asked for newer. */
  isStale: boolean;
}

export function useServerQuery<Data>(
  key: string | string[] | null,
  read: () => Promise<Data>,
): KeptQuery<Data> {
  const { data, error, mutate } = useSWR<Data, RequestError>(key, read, {
    dedupingInterval: 0,
    // swr hears of these only in a browser. The effect below serves phones too.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
  });
  const retry = useCallback(() => void mutate(), [mutate]);
  useEffect(
    () =>
      useConnectionStore.subscribe(({ isOnline }, before) => {
        if (error && isOnline && !before.isOnline) retry();
      }),
    [error, retry],
  );
  const hasData = data !== undefined;
  const isStale = useConnectionStore(({ isOnline }) => hasData && (!isOnline || Boolean(error)));
  return { data, failure: hasData ? undefined : error, isStale, retry };
}

/** Reads again after every change to the family, for as long as `follows` is set. */
function useFollowing<Data>(query: KeptQuery<Data>, follows = true): KeptQuery<Data> {
  const { retry } = query;
  useEffect(() => {
    if (!follows) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useFamilyStore.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(retry, DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [retry, follows]);
  return query;
}

/** Only the server has the whole history. */
export function useStreaks(childId: string): KeptQuery<Streaks> {
  return useFollowing(useServerQuery(['streaks', childId], () => getStreaks(childId)));
}

/** Only a new day can bring one, and any change can end one. */
export function useUnansweredAbsence(): ServerQuery<Absence | null> {
  const query = useServerQuery(['absence', useSettledDay()], () => readAbsence());
  return useFollowing(query, Boolean(query.data));
}

/** Read afresh for each screen that asks, since a form takes its first values from it. */
export function useAbsenceAround(day: Day | null): ServerQuery<Absence | null> {
  const screenId = useId();
  return useServerQuery(day === null ? null : ['absence', day, screenId], () =>
    readAbsence(day ?? undefined),
  );
}

export function usePointsPage(childId: string, after: string): ServerQuery<PointsPage> {
  return useServerQuery(['points', childId, after], () => getPointsPage(childId, after));
}

/** From the server, since a phone may lack a deleted child's notes. Never an earlier count. */
export function useNoteCounts(): ServerQuery<NoteCounts> {
  const cursor = useFamilyStore(({ cache }) => cache?.cursor);
  return useServerQuery(['noteCounts', String(cursor)], getNoteCounts);
}

export function useServerInfo(): ServerQuery<ServerInfo> {
  return useServerQuery(`about ${serverAddress()}`, getAbout);
}
