import type { ApiResponse, ServerInfo } from '@aile-panosu/core';
import type { AxiosError } from 'axios';
import { isTimeout, loadHttp } from './client';
import { decodeResponse, isApiResponse } from './decode';

export type ServerProblem = 'name' | 'certificate' | 'timeout' | 'unreachable' | 'down' | 'notOurs';

/** React Native passes on only the system's sentence: English on Android, Turkish or English on iOS. */
const SYSTEM_WORDS: [RegExp, ServerProblem][] = [
  [/resolve host|hostname could not be found|sunucu bulunamad/i, 'name'],
  [/certific|sertifika|not verified|\b(SSL|TLS)\b/, 'certificate'],
];

function problemOf(error: unknown): ServerProblem {
  if (isTimeout(error)) return 'timeout';
  const call = (error as AxiosError).request as XMLHttpRequest | undefined;
  return SYSTEM_WORDS.find(([words]) => words.test(call?.responseText ?? ''))?.[1] ?? 'unreachable';
}

/** Asks an address, with no token, whether it is a server of ours. One that refuses the app throws. */
export async function findServerProblem(address: string): Promise<ServerProblem | null> {
  const reply = await loadHttp()
    .then((http) =>
      http.get<ApiResponse<ServerInfo | undefined> | null>('/about', { baseURL: address }),
    )
    .catch(problemOf);
  if (typeof reply === 'string') return reply;
  const { status, data } = reply;
  if (!isApiResponse(data)) return status >= 500 ? 'down' : 'notOurs';
  return decodeResponse(status, data)?.operator ? null : 'notOurs';
}
