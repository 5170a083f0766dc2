import { IncomingMessage, ServerResponse, type ServerOptions } from 'node:http';
import express, { type Express } from 'express';

/*
 * Express swaps the prototype of every request and response, after which V8 looks up each of their
 * properties the slow way. That was a third of a mark's cost. These are born with the prototypes
 * that Express would give them, so its swap changes nothing.
 */
class ExpressRequest extends IncomingMessage {
  declare private offersUpgrade: boolean;

  /** Node 20 would also take an offer of HTTP/2, which Java's client makes, for a socket. */
  get upgrade(): boolean {
    return this.offersUpgrade && this.headers.upgrade !== 'h2c';
  }

  set upgrade(isOffered: boolean) {
    this.offersUpgrade = isOffered;
  }
}
class ExpressResponse extends ServerResponse {}
Object.setPrototypeOf(ExpressRequest.prototype, express.request);
Object.setPrototypeOf(ExpressResponse.prototype, express.response);

export const EXPRESS_MESSAGES: ServerOptions = {
  IncomingMessage: ExpressRequest,
  ServerResponse: ExpressResponse as typeof ServerResponse,
};

/** An empty app for a server that was created with `EXPRESS_MESSAGES`. */
export function createExpressApp(): Express {
  const prototypes = { request: ExpressRequest.prototype, response: ExpressResponse.prototype };
  const app: Express = Object.assign(express(), prototypes);
  // All apps of a process share these prototypes, so each message has to name its own.
  return app.use((request, response, next) => {
    request.app = response.app = app;
    next();
  });
}
