import type { ApiRoute, PublicRequest } from '../../context';
import { inTransaction } from '../../database/transaction';
import { parseInput } from '../../utils/validation';
import {
  credentialsSchema,
  passwordChangeSchema,
  passwordCheckSchema,
  profileSchema,
  recoverySchema,
  signUpSchema,
} from './accounts.validator';
import { changePassword, confirmPassword, signIn, signUp } from './passwords.service';
import { readOwnParent, saveProfile } from './profile.service';
import { recoverAccount } from './recovery.service';
import { endSessions } from './sessions.service';

export const publicAuthRoutes: ApiRoute<PublicRequest>[] = [
  {
    method: 'post',
    path: '/auth/signup',
    tightLimit: 'address',
    handler: ({ backend, body }) => signUp(backend, parseInput(signUpSchema, body)),
  },
  {
    method: 'post',
    path: '/auth/login',
    tightLimit: 'address',
    handler: ({ backend, body, readAddress }) =>
      signIn(backend, parseInput(credentialsSchema, body), readAddress()),
  },
  {
    method: 'post',
    path: '/auth/recover',
    tightLimit: 'address',
    handler: ({ backend, body }) => recoverAccount(backend, parseInput(recoverySchema, body)),
  },
];

export const accountRoutes: ApiRoute[] = [
  {
    method: 'post',
    path: '/auth/logout',
    handler: ({ backend, caller }) =>
      inTransaction(backend, (tx) => endSessions(tx, caller.userId, { only: caller.sessionId })),
  },
  {
    method: 'get',
    path: '/me',
    handler: async ({ backend, caller }) => ({
      parent: await readOwnParent(backend.database.db, caller.userId),
    }),
  },
  {
    method: 'put',
    path: '/me',
    handler: async (request) => ({
      parent: await saveProfile(request, parseInput(profileSchema, request.body)),
    }),
  },
  {
    method: 'post',
    path: '/me/password',
    tightLimit: 'account',
    handler: (request) => changePassword(request, parseInput(passwordChangeSchema, request.body)),
  },
  {
    method: 'post',
    path: '/me/password/check',
    tightLimit: 'account',
    handler: (request) =>
      confirmPassword(request, parseInput(passwordCheckSchema, request.body).password).then(
        () => ({}),
      ),
  },
];
