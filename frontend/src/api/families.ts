import type { ChangeSet, Edit, Family, FamilyDraft, OwnParent } from '@aile-panosu/core';
import { request, requestChanges, sendEdit } from './client';

export interface Membership {
  family: Family;
  parent: OwnParent;
}

export const postFamily = (
  name: string,
  displayName: string,
  timeZone?: string,
): Promise<Membership> => request('POST', '/families', { name, displayName, timeZone });

export const postJoin = (
  code: string,
  displayName: string,
  leaveEmptyFamily: boolean,
): Promise<Membership> =>
  request('POST', '/families/join', { code, displayName, leaveEmptyFamily });

export const confirmNewcomer = (id: string): Promise<void> =>
  sendEdit('POST', `/parents/${id}/confirm`);

export const removeNewcomer = (id: string, password: string): Promise<void> =>
  sendEdit('DELETE', `/parents/${id}`, { password });

export const postCodeRenewal = (): Promise<unknown> => request('POST', '/families/code/regenerate');

export const putFamily = (id: string, draft: Edit<FamilyDraft>): Promise<void> =>
  sendEdit('PUT', `/families/${id}`, draft);

export const getChanges = (since: number, isFirstSync: boolean): Promise<ChangeSet> =>
  requestChanges('GET', `/sync?since=${since}${isFirstSync ? '&initial=true&lateTicks=true' : ''}`);
