import type { NoteCounts, ServerInfo, OwnParent, Session } from '@aile-panosu/core';
import { request, publicRequest, requestWithToken } from './client';

export type OwnParentPatch = Partial<
  Pick<OwnParent, 'displayName' | 'childModePinHash' | 'notesConsent'>
>;

export const getAbout = (): Promise<ServerInfo> => publicRequest('GET', '/about');

export const postSignUp = (email: string, password: string): Promise<Session> =>
  publicRequest('POST', '/auth/signup', { email, password });

export const postSignIn = (email: string, password: string): Promise<Session> =>
  publicRequest('POST', '/auth/login', { email, password });

export const postRecovery = (email: string, code: string, password: string): Promise<Session> =>
  publicRequest('POST', '/auth/recover', { email, code, password });

export const postSignOut = (): Promise<unknown> => requestWithToken('POST', '/auth/logout');

export const getMe = (): Promise<{ parent: OwnParent }> => request('GET', '/me');

export const putMe = (patch: OwnParentPatch): Promise<{ parent: OwnParent }> =>
  request('PUT', '/me', patch);

export const postPassword = (currentPassword: string, newPassword: string): Promise<unknown> =>
  request('POST', '/me/password', { currentPassword, newPassword });

export const postPasswordCheck = (password: string): Promise<unknown> =>
  request('POST', '/me/password/check', { password });

export const getNoteCounts = (): Promise<NoteCounts> => request('GET', '/me/note-counts');

export const getExport = (): Promise<unknown> => request('GET', '/me/export');

export const deleteMe = (
  email: string,
  password: string,
  eraseAccount: boolean,
): Promise<unknown> => requestWithToken('DELETE', '/me', { email, password, eraseAccount });
