import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { LIMITS, type ApiResponse } from '@aile-panosu/core';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Settings } from './config/settings';
import type { ApiRoute, Backend, SignedInRequest } from './context';
import { createExpressApp } from './http/httpMessages';
import { checkApiVersion } from './middleware/apiVersion';
import { callerOf, requireSession } from './middleware/auth';
import { checkClock } from './middleware/clock';
import { handleErrors, notFound } from './middleware/errors';
import { rateLimiter } from './middleware/rateLimits';
import { logRequests } from './middleware/requestLog';
import { securityHeaders, serveWebApp } from './middleware/webApp';
import { isApiPath, PUBLIC_ROUTES, SIGNED_IN_ROUTES } from './routes';

const PREFLIGHT_CACHE_SECONDS = 7200;

const readJson = express.json({ limit: LIMITS.bodyBytes, type: () => true });

function toExpressHandler({ handler }: ApiRoute, backend: Backend): RequestHandler {
  return async (request, response) => {
    const input: SignedInRequest = {
      backend,
      caller: callerOf(response),
      params: request.params,
      query: request.query,
      body: request.body,
      readOrigin: () => `${request.protocol}://${request.host}`,
      readAddress: () => ipKeyGenerator(request.ip ?? ''),
    };
    const data = (await handler(input)) ?? {};
    response.setHeader('Cache-Control', 'no-store');
    if (data instanceof Readable) await pipeline(data, response.type('json'));
    else response.json({ ok: true, data } satisfies ApiResponse<object>);
  };
}

/** `webFolder` holds the app's web build. Without one, only the API is served. */
export function buildApp(backend: Backend, settings: Settings, webFolder?: string): Express {
  const { rateLimitFactor, trustedProxyHops } = settings;
  const app = createExpressApp().disable('etag').disable('x-powered-by');
  app.set('trust proxy', trustedProxyHops);

  function mount(route: ApiRoute): void {
    const limits = route.tightLimit
      ? [rateLimiter('tight', route.tightLimit, rateLimitFactor)]
      : [];
    app[route.method](route.path, ...limits, readJson, toExpressHandler(route, backend));
  }

  // Any origin may call: a sign-in is a bearer token, which no browser sends by itself.
  const anyOrigin = cors({ maxAge: PREFLIGHT_CACHE_SECONDS, exposedHeaders: 'Retry-After' });
  app.use(logRequests(backend.log), securityHeaders, anyOrigin, compression());

  const web = webFolder ? serveWebApp(webFolder) : notFound;
  app.use((request, response, next) =>
    isApiPath(request.path) ? next() : web(request, response, next),
  );

  app.use(checkApiVersion, checkClock(backend.log));
  PUBLIC_ROUTES.forEach(mount);
  app.use(requireSession(backend), rateLimiter('everyday', 'account', rateLimitFactor));
  SIGNED_IN_ROUTES.forEach(mount);

  return app.use(notFound, handleErrors(backend.log));
}
