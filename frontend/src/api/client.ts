import { REFUSAL_STATUS, type Reply } from '@aile-panosu/core';
import axios, { type AxiosResponse } from 'axios';
import { serverAddress, serverAddressProblem } from '../config/server';
import { CallFailure, failedWith } from './callFailure';

export const CALL_TIMEOUT_MS = 15_000;

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** What the client needs from the rest of the app, which it may not import. */
interface ClientLink {
  token: () => string | null;
  hasNetwork: () => boolean;
  onContact: (hasReachedServer: boolean) => void;
  onUnauthorized: () => void;
}

let link: ClientLink | undefined;

export function linkClient(appLink: ClientLink): void {
  link = appLink;
}

const http = axios.create({
  baseURL: serverAddress,
  timeout: CALL_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: () => true,
});

/** A proxy's error page or a hotel's sign-in page is no refusal: it must not roll a mark back. */
function unwrap<Data>({ data: reply, status }: AxiosResponse<Reply<Data> | null>): Data {
  if (reply?.ok === true) return reply.data;
  if (reply?.error && reply.error.code in REFUSAL_STATUS) {
    throw new CallFailure(reply.error.code, reply.error.fields);
  }
  throw new CallFailure(status === REFUSAL_STATUS.rate_limited ? 'rate_limited' : 'server_fault');
}

export async function callPublic<Data>(
  method: Method,
  url: string,
  data?: object,
  headers?: Record<string, string>,
): Promise<Data> {
  if (serverAddressProblem || link?.hasNetwork() === false) throw new CallFailure('offline');
  const response = await http
    .request<Reply<Data> | null>({ method, url, data, headers })
    .catch((error: unknown) => {
      link?.onContact(false);
      const isTimeout = axios.isAxiosError(error) && error.code === 'ETIMEDOUT';
      throw new CallFailure(isTimeout ? 'timeout' : 'offline');
    });
  link?.onContact(typeof response.data?.ok === 'boolean');
  return unwrap(response);
}

/** Used alone only by a call that ends the sign-in, since its reply still counts after that. */
export async function callWithToken<Data>(
  method: Method,
  url: string,
  body?: object,
): Promise<Data> {
  const token = link?.token();
  if (!token) throw new CallFailure('unauthorized');
  try {
    return await callPublic<Data>(method, url, body, { Authorization: `Bearer ${token}` });
  } catch (error) {
    if (failedWith(error, 'unauthorized') && link?.token() === token) link.onUnauthorized();
    throw error;
  }
}

/** A call as the signed-in parent. A reply that outlives its sign-in reaches no later one. */
export function call<Data>(method: Method, url: string, body?: object): Promise<Data> {
  const token = link?.token();
  return callWithToken<Data>(method, url, body).finally(() => {
    if (link?.token() !== token) throw new CallFailure('unauthorized');
  });
}
