import type { RequestHandler, Response } from 'express';
import type { Backend, Caller } from '../context';
import { identifyCaller } from '../modules/accounts/signIns.service';
import { Refusal } from '../utils/refusal';

export function requireSignIn(backend: Backend): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('unauthorized');
    response.locals.caller = await identifyCaller(backend, token);
    next();
  };
}

/** For handlers that come after `requireSignIn`. */
export function callerOf(response: Response): Caller {
  return response.locals.caller as Caller;
}
