import type { Day, RestDayDraft } from '@aile-panosu/core';
import { excuseToday } from '../days/today.service';
import { recordProgress } from '../progress/progress.service';
import type { FamilyChange } from '../rows/familyChange';
import { updateRow } from '../rows/rows.repository';
import { createRow, eraseOnce, findChildRow, requireChild } from '../rows/rows.service';

async function recountStreaks(change: FamilyChange, childId: string, from: Day): Promise<void> {
  await recordProgress(change, await requireChild(change, childId), { from });
}

export async function saveRestDays(
  change: FamilyChange,
  id: string,
  { childId, from, to, ...options }: RestDayDraft,
): Promise<void> {
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'restDays', id);
  const saved = stored
    ? await updateRow(change, 'restDays', stored, { from, to })
    : await createRow(change, 'restDays', { id, childId, from, to });
  await recountStreaks(change, saved.childId, stored && stored.from < from ? stored.from : from);
  if (options.excuseToday) await excuseToday(change, await requireChild(change, saved.childId));
}

export async function removeRestDays(change: FamilyChange, id: string): Promise<void> {
  const erased = await eraseOnce(change, 'restDays', id);
  if (erased) await recountStreaks(change, erased.childId, erased.from);
}
