import type { OperatorDetails } from '@aile-panosu/core';
import type { Logger } from 'pino';
import type { DbConnection } from './database/connection';
import type { Publisher } from './publisher';
import type { GuessThrottle } from './utils/guessThrottle';

/** What the services work with. */
export interface Backend {
  database: DbConnection;
  publisher: Publisher;
  log: Logger;
  /** Without a `publicUrl`, links lead to the address that the caller used. */
  about: { publicUrl: string | null; operator: OperatorDetails };
  maxFamilies: number | null;
  /** bcrypt's cost. */
  passwordCost: number;
  guesses: GuessThrottle;
}

export interface Caller {
  sessionId: string;
  userId: string;
  familyId: string | null;
}

export interface PublicRequest {
  backend: Backend;
  params: unknown;
  query: unknown;
  body: unknown;
  /** The server's address as the caller sees it. */
  readOrigin: () => string;
  /** The caller's network address, as rate limits count it. */
  readAddress: () => string;
}

export interface SignedInRequest extends PublicRequest {
  caller: Caller;
}

/** Who is asking which server. */
export type RequestContext = Pick<SignedInRequest, 'backend' | 'caller'>;

export interface ApiRoute<Request = SignedInRequest> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  /** For a route that checks a secret or is costly: by what its few tries are counted. */
  tightLimit?: 'address' | 'account';
  /** Returns the reply's `data` or a stream of the whole reply, or throws an `HttpError`. */
  handler: (request: Request) => Promise<object | void> | object;
}
