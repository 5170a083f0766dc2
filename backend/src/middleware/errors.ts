import { ERROR_STATUS, type ApiResponse } from '@aile-panosu/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError, RateLimitError } from '../utils/httpError';
import { logFault } from '../utils/log';

export const notFound: RequestHandler = () => {
  throw new HttpError('not_found');
};

/** Express and its body parser give a 4xx status to what they cannot read. */
function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new HttpError('too_large');
  if (status === 404) return new HttpError('not_found');
  if (!(status < 500)) return new HttpError('server_fault');
  return new HttpError('validation', { [error instanceof URIError ? 'id' : 'body']: 'invalid' });
}

export function handleErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, fields } = toHttpError(error);
    const hasCallerLeft = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (code === 'server_fault' && !hasCallerLeft) logFault(log, error, 'a request');
    if (response.headersSent) return void response.destroy();
    if (error instanceof RateLimitError)
      response.set('Retry-After', `${Math.ceil(error.waitMs / 1000)}`);
    const reply: ApiResponse<never> = { ok: false, error: { code, message, fields } };
    response.status(ERROR_STATUS[code]).json(reply);
  };
}
