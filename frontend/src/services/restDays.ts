import {
  mergeRestDays,
  shiftDay,
  type Absence,
  type Day,
  type DayRange,
  type RestDay,
} from '@aile-panosu/core';
import { getAbsence, getStreaks, removeRestDay, saveRestDay } from '../api/children';
import { asEdit } from '../api/edit';
import { ignoreRequestError } from '../api/requestError';
import { translate } from '../locales/i18n';
import { useClockStore } from '../store/clockStore';
import { askToConfirm } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';
import { readFamilyView } from '../store/viewStore';
import { sendQueue } from './sync/queue';

/** The wider range is saved before those inside it go, so a failure half-way loses no day. */
async function addForChild(newId: string, childId: string, added: DayRange): Promise<void> {
  const stored = readFamilyView().restDays.filter((rest) => rest.childId === childId);
  const { days, replacedIds } = mergeRestDays(added, stored);
  const [id = newId, ...spareIds] = replacedIds;
  const widened = stored.find((rest) => rest.id === id);
  // Whoever says today that they were away until yesterday may have spent a part of it coming home.
  const excuseToday =
    added.from < added.to && added.to === shiftDay(useClockStore.getState().today, -1);
  await saveRestDay(id, { ...asEdit({ childId, ...days }, widened), excuseToday });
  await Promise.all(spareIds.map(removeRestDay));
}

/** Of a streak the message gives only what the server has then, since other days can have ended it. */
export async function addRestDays(
  { childIds, ...days }: Absence,
  idFor: (childId: string) => string,
): Promise<void> {
  const children = readFamilyView().roster.filter(({ id }) => childIds.includes(id));
  const streaks = await Promise.all(
    children.map(async ({ id, name }) => {
      await addForChild(idFor(id), id, days);
      const n = (await getStreaks(id).catch(ignoreRequestError))?.current;
      return n ? [translate('rest.streak', { name, n })] : [];
    }),
  );
  const names = children.map(({ name }) => name).join(', ');
  showToast([translate('rest.added', { names }), ...streaks.flat()].join(' '));
}

/** Today stays a rest day, since a family that comes home has spent part of it away. */
export async function endRestDays(rest: RestDay, today: Day): Promise<void> {
  const { id, childId, from } = rest;
  await saveRestDay(id, asEdit({ childId, from, to: today }, rest));
  showToast(translate('rest.ended'));
}

/** Asks first where days that have passed would count again. */
export async function removeRestDays({ id, from }: RestDay, today: Day): Promise<void> {
  const question = {
    title: translate('rest.removeQuestion'),
    body: translate('rest.removeBody'),
    confirmLabel: translate('rest.remove'),
  };
  if (from >= today || (await askToConfirm(question))) await removeRestDay(id);
}

/** Only the server knows that neither parent has ticked, and only once it has this phone's marks. */
export async function readAbsence(day?: Day): Promise<Absence | null> {
  await sendQueue();
  return (await getAbsence(day)).absence;
}
