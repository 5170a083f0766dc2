import { REFUSAL_STATUS, type Reply } from '@aile-panosu/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { logFault } from '../utils/log';
import { Refusal } from '../utils/refusal';

export const refuseUnknown: RequestHandler = () => {
  throw new Refusal('not_found');
};

/** Express and its body parser give a 4xx status to what they cannot read. */
function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 404) return new Refusal('not_found');
  if (!(status < 500)) return new Refusal('server_fault');
  return new Refusal('validation', { [error instanceof URIError ? 'id' : 'body']: 'invalid' });
}

export function answerFailures(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, fields } = toRefusal(error);
    const hasCallerLeft = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (code === 'server_fault' && !hasCallerLeft) logFault(log, error, 'a request');
    if (response.headersSent) return void response.destroy();
    const reply: Reply<never> = { ok: false, error: { code, message, fields } };
    response.status(REFUSAL_STATUS[code]).json(reply);
  };
}
