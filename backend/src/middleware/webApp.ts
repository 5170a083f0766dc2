import { relative } from 'node:path';
import { isHomeNetworkHost } from '@aile-panosu/core';
import express, { type Request, type RequestHandler } from 'express';
import servePrecompressed from 'express-static-gzip';
import helmet from 'helmet';
import { isLoopback } from '../config/settings';
import { notFound } from './errors';

/** Expo puts a hash of the content into the name of each script, font and picture. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Packed files all have one date, so the pages of two releases would look alike to a cache. */
const NO_VALIDATORS = { etag: false, lastModified: false };

/** The web app may load from and talk to its own server only. */
const confinePage = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web and expo-font write their styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: false,
});

/** The operator's other subdomains are not ours to decide for. */
const insistOnHttps = helmet.strictTransportSecurity({ includeSubDomains: false });

/** On localhost HSTS would bind every other program, and at home it would shut out the guide. */
const isPublicHost = (host: string): boolean => !isLoopback(host) && !isHomeNetworkHost(host);

export const securityHeaders: RequestHandler = (request, response, next) => {
  const isPublicHttps = request.secure && isPublicHost(request.hostname);
  confinePage(request, response, () =>
    isPublicHttps ? insistOnHttps(request, response, next) : next(),
  );
};

function asksForPage(request: Request): boolean {
  return (
    (request.method === 'GET' || request.method === 'HEAD') &&
    request.headers.authorization === undefined &&
    !/\.\w+$/.test(request.path) &&
    request.accepts('html', 'json') === 'html'
  );
}

/** Serves the web build's files, and its one page for each of the app's own addresses. */
export function serveWebApp(folder: string): RequestHandler {
  const files = servePrecompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      ...NO_VALIDATORS,
      redirect: false,
      setHeaders(response, file) {
        const isHashed = HASHED_NAME.test(relative(folder, file));
        response.setHeader(
          'Cache-Control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
  const page: RequestHandler = (request, response, next) => {
    if (!asksForPage(request)) return next();
    const headers = { 'Cache-Control': 'no-cache' };
    response.sendFile('index.html', { ...NO_VALIDATORS, root: folder, headers });
  };
  return express.Router().use(page, files, notFound);
}
