import { relative } from 'node:path';
import express, { type Request, type RequestHandler } from 'express';
import helmet from 'helmet';
import { Refusal } from '../utils/refusal';

/** Expo puts a hash of the content into the name of each script, font and picture. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The web app may load from and talk to its own server only. */
export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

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
  const files = express.static(folder, {
    redirect: false,
    setHeaders(response, file) {
      const isHashed = HASHED_NAME.test(relative(folder, file));
      response.setHeader(
        'Cache-Control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  const page: RequestHandler = (request, response) => {
    if (!asksForPage(request)) throw new Refusal('not_found');
    response.sendFile('index.html', { root: folder, headers: { 'Cache-Control': 'no-cache' } });
  };
  return express.Router().use(files, page);
}
