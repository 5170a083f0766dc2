import type { AboutServer, OwnParent, SignIn } from '@aile-panosu/core';
import { call, callPublic, callWithToken } from './client';

export type OwnParentPatch = Partial<
  Pick<OwnParent, 'displayName' | 'childModePinHash' | 'notesConsent'>
>;

export const getAbout = (): Promise<AboutServer> => callPublic('GET', '/about');

export const postSignUp = (email: string, password: string): Promise<SignIn> =>
  callPublic('POST', '/auth/signup', { email, password });

export const postSignIn = (email: string, password: string): Promise<SignIn> =>
  callPublic('POST', '/auth/login', { email, password });

export const postRecovery = (email: string, code: string, password: string): Promise<SignIn> =>
  callPublic('POST', '/auth/recover', { email, code, password });

export const postSignOut = (): Promise<unknown> => callWithToken('POST', '/auth/logout');

export const getMe = (): Promise<{ parent: OwnParent }> => call('GET', '/me');

export const putMe = (patch: OwnParentPatch): Promise<{ parent: OwnParent }> =>
  call('PUT', '/me', patch);

export const postPassword = (currentPassword: string, newPassword: string): Promise<unknown> =>
  call('POST', '/me/password', { currentPassword, newPassword });

export const postPasswordCheck = (password: string): Promise<unknown> =>
  call('POST', '/me/password/check', { password });

export const getExport = (): Promise<unknown> => call('GET', '/me/export');

export const deleteMe = (
  email: string,
  password: string,
  eraseAccount: boolean,
): Promise<unknown> => callWithToken('DELETE', '/me', { email, password, eraseAccount });
