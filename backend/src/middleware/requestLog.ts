import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** The route's pattern stands in for the address, which can hold an invitation code. */
function summarize(request: Request, response: Response, timing: unknown): object {
  return {
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
    ms: (timing as { responseTime: number }).responseTime,
  };
}

/** One line for each call, with no header, address or body. */
export function logRequests(log: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger: log,
    serializers: { req: () => undefined },
    customLogLevel: (_request, { statusCode }) => (statusCode < 400 ? 'debug' : 'info'),
    customSuccessObject: summarize,
    customErrorObject: (request, response, _error, timing) => summarize(request, response, timing),
  });
}
