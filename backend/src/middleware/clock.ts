import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { instantNow, isClockPlausible } from '../utils/clock';
import { HttpError } from '../utils/httpError';

/** Turns every call away while the clock is plainly wrong, and tells the log once each time. */
export function checkClock(log: Logger): RequestHandler {
  let isLogged = false;
  return (_request, _response, next) => {
    if (isClockPlausible()) {
      isLogged = false;
      return next();
    }
    const error = new HttpError('clock_wrong', { serverTime: instantNow() });
    if (!isLogged) log.error(error.message);
    isLogged = true;
    throw error;
  };
}
