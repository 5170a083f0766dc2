import type { RequestHandler, Response } from 'express';
import type { Backend, Caller } from '../context';
import { authenticate } from '../modules/accounts/sessions.service';
import { HttpError } from '../utils/httpError';

export function requireSession(backend: Backend): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new HttpError('unauthorized');
    response.locals.caller = await authenticate(backend, token);
    next();
  };
}

/** For handlers that come after `requireSession`. */
export function callerOf(response: Response): Caller {
  return response.locals.caller as Caller;
}
