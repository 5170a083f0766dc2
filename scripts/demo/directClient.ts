import type { ChangeSet, Session } from '@aile-panosu/core';
import type { ApiRoute, Backend } from '../../backend/src/context';
import type { DbConnection } from '../../backend/src/database/connection';
import { signUp } from '../../backend/src/modules/accounts/passwords.service';
import { authenticate } from '../../backend/src/modules/accounts/sessions.service';
import { createLocalPublisher } from '../../backend/src/publisher';
import { SIGNED_IN_ROUTES } from '../../backend/src/routes';
import { createGuessThrottle } from '../../backend/src/utils/guessThrottle';
import { createLog } from '../../backend/src/utils/log';

const PASSWORD = 'ailepanosu';
const CHEAPEST_PASSWORD_COST = 4;
const guesses = createGuessThrottle();

export interface DirectClient extends Pick<Session, 'token'> {
  credentials: { email: string; password: string };
  /** `id` fills the `:id` of the route's path. */
  call: <Data = ChangeSet>(
    route: `${ApiRoute['method']} /${string}`,
    request: { id?: string } & Record<string, unknown>,
  ) => Promise<Data>;
}

/** A new account that calls the API's own routes without HTTP, which is several times faster. */
export async function signUpDirectly(database: DbConnection, email: string): Promise<DirectClient> {
  const backend: Backend = {
    database,
    publisher: createLocalPublisher(),
    log: createLog('error'),
    about: { publicUrl: null, operator: { name: null, contact: null, hostingCountry: null } },
    maxFamilies: null,
    passwordCost: CHEAPEST_PASSWORD_COST,
    guesses,
  };
  const credentials = { email, password: PASSWORD };
  const { token } = await signUp(backend, credentials);

  const call: DirectClient['call'] = async (name, body) => {
    const route = SIGNED_IN_ROUTES.find(({ method, path }) => `${method} ${path}` === name);
    if (!route) throw new Error(`The API has no route ${name}.`);
    const caller = await authenticate(backend, token);
    const request = {
      params: { id: body.id },
      query: {},
      body,
      readOrigin: () => '',
      readAddress: () => '',
    };
    return route.handler({ ...request, backend, caller }) as never;
  };
  return { credentials, token, call };
}
