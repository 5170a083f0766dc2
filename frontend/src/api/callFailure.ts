import type { RefusalCode } from '@aile-panosu/core';

export type FailureCode = RefusalCode | 'offline' | 'timeout';

/** What every failed call rejects with. */
export class CallFailure extends Error {
  readonly code: FailureCode;
  /** For `validation`: the problem of each field. */
  readonly fields?: Record<string, string>;

  constructor(code: FailureCode, fields?: Record<string, string>) {
    super(code);
    this.name = 'CallFailure';
    this.code = code;
    this.fields = fields;
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof CallFailure && codes.includes(error.code);
}

/** For background calls that a later poll repeats. Anything else is a bug, and is thrown on. */
export function ignoreCallFailure(error: unknown): void {
  if (!(error instanceof CallFailure)) throw error;
}
