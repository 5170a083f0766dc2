import { ERROR_STATUS, type ApiResponse, type ChangeSet } from '@aile-panosu/core';
import type { AxiosError, AxiosInstance } from 'axios';
import { isSafeAddress } from '../config/server';
import { decodeChangeSet, decodeResponse, isApiResponse } from './decode';
import { NoReplyError, RequestError, hasErrorCode } from './requestError';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** What the client needs from the rest of the app, which it may not import. */
interface ClientHooks {
  serverAddress: () => string | null;
  token: () => string | null;
  hasNetwork: () => boolean;
  onContact: (hasReachedServer: boolean) => void;
  onVersionCheck: (isOutdated: boolean) => void;
  onUnauthorized: () => void;
  onNoFamily: () => void;
  /** Sends an edit, and merges its reply into the cache. */
  applyEdit: (send: () => Promise<ChangeSet>) => Promise<void>;
}

let hooks: ClientHooks | undefined;
let loadedHttp: AxiosInstance | undefined;

export function configureClient(appHooks: ClientHooks): void {
  hooks = appHooks;
}

/** The first screen needs no call, so on the web axios is a script of its own. */
export async function loadHttp(): Promise<AxiosInstance> {
  return (loadedHttp ??= (await import('./http')).http);
}

export const isTimeout = (error: unknown): boolean => (error as AxiosError).code === 'ETIMEDOUT';

export async function publicRequest<Data>(
  method: Method,
  url: string,
  data?: object,
  headers?: Record<string, string>,
): Promise<Data> {
  const baseURL = hooks?.serverAddress() ?? null;
  if (!isSafeAddress(baseURL)) throw new RequestError('offline');
  const hadNetwork = hooks?.hasNetwork();
  const {
    status,
    data: body,
    headers: replyHeaders,
  } = await loadHttp()
    .then((http) => http.request<ApiResponse<Data> | null>({ baseURL, method, url, data, headers }))
    .catch((error: unknown) => {
      hooks?.onContact(false);
      if (isTimeout(error)) throw new NoReplyError('timeout');
      throw hadNetwork ? new NoReplyError('offline') : new RequestError('offline');
    });
  // A sign-in that comes late from the server before must not be used on this one.
  if (hooks?.serverAddress() !== baseURL) throw new RequestError('offline');
  const isFromServer = isApiResponse(body);
  hooks?.onContact(isFromServer);
  if (isFromServer) hooks?.onVersionCheck(status === ERROR_STATUS.app_outdated);
  return decodeResponse(status, body, Number(replyHeaders['retry-after']));
}

/** Used alone only by a call that ends the sign-in, since its reply still counts after that. */
export async function requestWithToken<Data>(
  method: Method,
  url: string,
  body?: object,
): Promise<Data> {
  const token = hooks?.token();
  if (!token) throw new RequestError('unauthorized');
  try {
    return await publicRequest<Data>(method, url, body, { Authorization: `Bearer ${token}` });
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized') && hooks?.token() === token) hooks.onUnauthorized();
    if (hasErrorCode(error, 'no_family')) hooks?.onNoFamily();
    throw error;
  }
}

/** A call as the signed-in parent. A reply that outlives its sign-in reaches no later one. */
export function request<Data>(method: Method, url: string, body?: object): Promise<Data> {
  const token = hooks?.token();
  return requestWithToken<Data>(method, url, body).finally(() => {
    if (hooks?.token() !== token) throw new RequestError('unauthorized');
  });
}

export function requestChanges(method: Method, url: string, body?: object): Promise<ChangeSet> {
  return request<ChangeSet>(method, url, body).then(decodeChangeSet);
}

/** Unlike a mark, an edit needs a connection. Its reply goes into the cache. */
export async function sendEdit(method: Method, url: string, body?: object): Promise<void> {
  if (!hooks) throw new RequestError('unauthorized');
  await hooks.applyEdit(() => requestChanges(method, url, body));
}
