import type { Reward, RewardDraft } from '@aile-panosu/core';
import type { FamilyChange } from '../rows/familyChange';
import { findRow, updateRow } from '../rows/rows.repository';
import { createRow, requireRow } from '../rows/rows.service';

export async function saveReward(
  change: FamilyChange,
  id: string,
  draft: RewardDraft,
): Promise<Reward> {
  for (const childId of draft.childIds ?? []) await requireRow(change, 'children', childId);
  const stored = await findRow(change, 'rewards', id);
  if (stored) return updateRow(change, 'rewards', stored, draft);
  return createRow(change, 'rewards', { ...draft, id, childIds: draft.childIds ?? null });
}
