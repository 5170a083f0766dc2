import { dayAbroad, formatDay, type Edit, type FamilyDraft } from '@aile-panosu/core';
import { postCodeRenewal, putFamily } from '../api/families';
import { RequestError } from '../api/requestError';
import { translate } from '../locales/i18n';
import { useAccountStore } from '../store/accountStore';
import { useClockStore } from '../store/clockStore';
import { askToConfirm } from '../store/confirmationStore';
import { serverNow } from './clock';
import { syncFamily } from './sync/changes';

export async function saveFamily(draft: Edit<FamilyDraft>): Promise<void> {
  const familyId = useAccountStore.getState().parent?.familyId;
  if (!familyId) throw new RequestError('no_family');
  await putFamily(familyId, draft);
}

/** Asks first where the family's day would change, or where the phone cannot tell. */
export async function confirmZoneChange(timeZone: string): Promise<boolean> {
  const day = dayAbroad(timeZone, serverNow());
  if (day === useClockStore.getState().today) return true;
  return askToConfirm({
    title: translate('settings.zone.question'),
    body: day
      ? translate('settings.zone.otherDay', { day: formatDay(day, 'recent') })
      : translate('settings.zone.unknownDay'),
    confirmLabel: translate('settings.zone.confirm'),
  });
}

export async function renewInviteCode(): Promise<void> {
  await postCodeRenewal();
  await syncFamily();
}
