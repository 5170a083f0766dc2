import { mergeRestDays, type DayRange } from '@aile-panosu/core';
import { removeRestDay, saveRestDay } from '../api/children';
import { readFamilyView } from '../store/viewStore';

/** The wider range is saved before those inside it go, so a failure half-way loses no day. */
export async function addRestDays(newId: string, childId: string, added: DayRange): Promise<void> {
  const stored = readFamilyView().restDays.filter((rest) => rest.childId === childId);
  const { days, replacedIds } = mergeRestDays(added, stored);
  const [id = newId, ...spareIds] = replacedIds;
  await saveRestDay(id, { childId, ...days });
  await Promise.all(spareIds.map(removeRestDay));
}
