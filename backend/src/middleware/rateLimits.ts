import { ERROR_STATUS } from '@aile-panosu/core';
import type { RequestHandler } from 'express';
import { rateLimit, type AugmentedRequest } from 'express-rate-limit';
import { MINUTE_MS } from '../utils/clock';
import { RateLimitError } from '../utils/httpError';
import { callerOf } from './auth';

export const RATE_LIMITS = {
  /** For each route that checks a secret or is costly. */
  tight: { calls: 20, windowMs: 15 * MINUTE_MS },
  /** For all of an account's calls: room for two phones that each send a queue of 500 marks. */
  everyday: { calls: 1200, windowMs: MINUTE_MS },
} as const;

export function rateOf(
  kind: keyof typeof RATE_LIMITS,
  factor: number,
): { limit: number; windowMs: number } {
  const { calls, windowMs } = RATE_LIMITS[kind];
  return { limit: Math.ceil(calls * factor), windowMs };
}

export function rateLimiter(
  kind: keyof typeof RATE_LIMITS,
  countBy: 'address' | 'account',
  factor: number,
): RequestHandler {
  return rateLimit({
    ...rateOf(kind, factor),
    ...(countBy === 'account' && { keyGenerator: (_, response) => callerOf(response).userId }),
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // Its checks print a warning whenever a client sends a forwarding header of its own.
    validate: false,
    // A call that was told to wait is not counted, or tapping on through a short wait would earn a long one.
    skipSuccessfulRequests: kind === 'tight',
    requestWasSuccessful: (_, { statusCode }) => statusCode === ERROR_STATUS.rate_limited,
    handler: (request, _response, next) => {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
      next(new RateLimitError(Number(resetTime) - Date.now()));
    },
  });
}
