import type { ErrorCode, OrUnknown } from '@aile-panosu/core';

export type RequestErrorCode = OrUnknown<ErrorCode> | 'offline' | 'timeout';

/** What every failed call rejects with. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** For `validation`: the problem of each field. */
  readonly fields?: Record<string, string>;
  /** For `rate_limited`, where the server has said. */
  readonly waitSeconds?: number;

  constructor(code: RequestErrorCode, fields?: Record<string, string>, waitSeconds?: number) {
    super(code);
    this.name = 'RequestError';
    this.code = code;
    this.fields = fields;
    this.waitSeconds = waitSeconds;
  }
}

/** The call left the phone and no reply came, so the server may have carried it out. */
export class NoReplyError extends RequestError {}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** For background calls that a later poll repeats. Anything else is a bug, and is thrown on. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) throw error;
}
