import type { ErrorCode } from '@aile-panosu/core';

/** For developers. The app turns the code into Turkish. */
const MESSAGES: Record<ErrorCode, string> = {
  validation: 'The request is not valid.',
  invalid: 'No family has this invitation code.',
  unauthorized: 'Sign in, and send the token as a bearer header.',
  wrong_credentials: 'These details match no account.',
  no_family: 'Create or join a family first.',
  consent_required: 'New note text needs the consent to notes.',
  wrong_password: 'These details do not match this account.',
  not_removable: 'Only the founder answers about a parent who has joined, and only once.',
  not_found: 'Nothing was found at this address.',
  email_taken: 'An account already has this e-mail address.',
  full: 'This family already has two parents.',
  already_member: 'This account is already in a family.',
  not_scheduled: 'This task takes no such mark for this date.',
  undo_closed: 'Points can be taken back only on the day on which they were given.',
  points_spent: 'These points are already in a reward.',
  not_enough_points: 'The reward costs more than the balance.',
  price_changed: 'The reward now costs more than the price that was sent.',
  already_decided: 'This request has already been decided.',
  not_approved: 'This request still waits for an answer.',
  not_deleted: 'This child is not deleted, or has been brought back.',
  limit_reached: 'There is no room for another of these.',
  too_large: 'The request is too large.',
  app_outdated: 'This server no longer serves this version of the app.',
  rate_limited: 'Too many requests. Try again later.',
  server_fault: 'The server could not finish the call. Try again.',
  clock_wrong: "The server's clock is wrong. No call is served until it is set.",
};

/** An answer of "no". Thrown inside a transaction, it undoes the transaction. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: Record<string, string>,
    message = MESSAGES[code],
  ) {
    super(message);
  }
}

export class RateLimitError extends HttpError {
  constructor(readonly waitMs: number) {
    super('rate_limited');
  }
}

export class LimitError extends HttpError {
  constructor(limit: string, max: number) {
    super('limit_reached', { limit, max: String(max) }, `The limit ${limit} allows ${max}.`);
  }
}
