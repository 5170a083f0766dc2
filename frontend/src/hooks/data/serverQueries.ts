import type { NoteCounts, ServerInfo, Streaks } from '@aile-panosu/core';
import { useCallback, useEffect } from 'react';
import useSWR from 'swr';
import { getAbout, getNoteCounts } from '../../api/account';
import { getStreaks } from '../../api/children';
import type { RequestError } from '../../api/requestError';
import { useConnectionStore } from '../../store/connectionStore';
import { useFamilyStore } from '../../store/familyStore';
import { serverAddress } from '../../store/serverStore';

/** A run of changes, such as a queue being sent, leads to one read. */
const DEBOUNCE_MS = 150;

export interface ServerQuery<Data> {
  data: Data | undefined;
  /** Set only while there is no data to show. */
  failure: RequestError | undefined;
  retry: () => void;
}

export function useServerQuery<Data>(
  key: string | string[] | null,
  read: () => Promise<Data>,
): ServerQuery<Data> {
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
  return { data, failure: data === undefined ? error : undefined, retry };
}

/** Only the server has the whole history, so streaks are read again after every change. */
export function useStreaks(childId: string): ServerQuery<Streaks> {
  const streaks = useServerQuery(['streaks', childId], () => getStreaks(childId));
  const { retry } = streaks;
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useFamilyStore.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(retry, DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [retry]);
  return streaks;
}

/** From the server, since a phone may lack a deleted child's notes. Never an earlier count. */
export function useNoteCounts(): ServerQuery<NoteCounts> {
  const cursor = useFamilyStore(({ cache }) => cache?.cursor);
  return useServerQuery(['noteCounts', String(cursor)], getNoteCounts);
}

export function useServerInfo(): ServerQuery<ServerInfo> {
  return useServerQuery(`about ${serverAddress()}`, getAbout);
}
