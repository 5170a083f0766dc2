import { inTransaction, type ApiRoute, type PublicCall } from '../../context';
import { readInput } from '../../utils/validation';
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
import { endSignIns } from './signIns.service';

export const entryRoutes: ApiRoute<PublicCall>[] = [
  {
    method: 'post',
    path: '/auth/signup',
    tightLimit: 'address',
    answer: ({ backend, body }) => signUp(backend, readInput(signUpSchema, body)),
  },
  {
    method: 'post',
    path: '/auth/login',
    tightLimit: 'address',
    answer: ({ backend, body }) => signIn(backend, readInput(credentialsSchema, body)),
  },
  {
    method: 'post',
    path: '/auth/recover',
    tightLimit: 'address',
    answer: ({ backend, body }) => recoverAccount(backend, readInput(recoverySchema, body)),
  },
];

export const accountRoutes: ApiRoute[] = [
  {
    method: 'post',
    path: '/auth/logout',
    answer: ({ backend, caller }) =>
      inTransaction(backend, (unit) => endSignIns(unit, caller.userId, { only: caller.signInId })),
  },
  {
    method: 'get',
    path: '/me',
    answer: async ({ backend, caller }) => ({
      parent: await readOwnParent(backend.database.db, caller.userId),
    }),
  },
  {
    method: 'put',
    path: '/me',
    answer: async (call) => ({
      parent: await saveProfile(call, readInput(profileSchema, call.body)),
    }),
  },
  {
    method: 'post',
    path: '/me/password',
    tightLimit: 'account',
    answer: (call) => changePassword(call, readInput(passwordChangeSchema, call.body)),
  },
  {
    method: 'post',
    path: '/me/password/check',
    tightLimit: 'account',
    answer: (call) =>
      confirmPassword(call, readInput(passwordCheckSchema, call.body).password).then(() => ({})),
  },
];
