import type { FamilyDraft } from '@aile-panosu/core';
import { postCodeRenewal, putFamily } from '../api/families';
import { RequestError } from '../api/requestError';
import { useAccountStore } from '../store/accountStore';
import { syncFamily } from './sync/changes';

export async function saveFamily(draft: FamilyDraft): Promise<void> {
  const familyId = useAccountStore.getState().parent?.familyId;
  if (!familyId) throw new RequestError('no_family');
  await putFamily(familyId, draft);
}

export async function renewInviteCode(): Promise<void> {
  await postCodeRenewal();
  await syncFamily();
}
