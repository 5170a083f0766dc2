import type { ChangeSet, Family, FamilyDraft, OwnParent } from '@aile-panosu/core';
import { call } from './client';

export interface Membership {
  family: Family;
  parent: OwnParent;
}

export const postFamily = (
  name: string,
  displayName: string,
  timeZone?: string,
): Promise<Membership> => call('POST', '/families', { name, displayName, timeZone });

export const postJoin = (code: string, displayName: string): Promise<Membership> =>
  call('POST', '/families/join', { code, displayName });

export const postCodeRenewal = (): Promise<unknown> => call('POST', '/families/code/regenerate');

export const putFamily = (id: string, draft: FamilyDraft): Promise<ChangeSet> =>
  call('PUT', `/families/${id}`, draft);

export const getChanges = (since: number, isFirstSync: boolean): Promise<ChangeSet> =>
  call('GET', `/sync?since=${since}${isFirstSync ? '&initial=true' : ''}`);
