import { mergeRestDays, type DayRange } from '@aile-panosu/core';
import { removeRestDay, saveRestDay } from '../api/children';
import { asEdit } from '../api/edit';
import { readFamilyView } from '../store/viewStore';

/** The wider range is saved before those inside it go, so a failure half-way loses no day. */
export async function addRestDays(newId: string, childId: string, added: DayRange): Promise<void> {
  const stored = readFamilyView().restDays.filter((rest) => rest.childId === childId);
  const { days, replacedIds } = mergeRestDays(added, stored);
  const [id = newId, ...spareIds] = replacedIds;
  const widened = stored.find((rest) => rest.id === id);
  await saveRestDay(id, asEdit({ childId, ...days }, widened));
  await Promise.all(spareIds.map(removeRestDay));
}
