import { undoRefusalOf, type BonusDraft, type Day, type Instant } from '@aile-panosu/core';
import { HttpError } from '../../utils/httpError';
import { familyDayOf } from '../days/zones';
import { dateTap, requireChildAt } from '../instances/instances.service';
import { recordPoints } from '../progress/progress.service';
import { eraseRow } from '../rows/erasure.repository';
import { includeRow, type FamilyChange } from '../rows/familyChange';
import { findRow } from '../rows/rows.repository';
import { answerIfErased, createRow, requireRow } from '../rows/rows.service';

/** An Aferin is never edited: a second call with its id changes nothing, even after its undo. */
export async function giveBonus(
  change: FamilyChange,
  id: string,
  draft: Required<BonusDraft>,
  parentId: string,
): Promise<void> {
  const at = dateTap(change, draft.at);
  const child = await requireChildAt(change, draft.childId, at);
  if (await answerIfErased(change, { kind: 'bonuses', id })) return;
  const stored = await findRow(change, 'bonuses', id);
  if (stored) {
    includeRow(change.changed, 'bonuses', stored);
    return includeRow(change.changed, 'children', child);
  }
  const bonus = await createRow(change, 'bonuses', { ...draft, id, at, givenBy: parentId });
  await recordPoints(change, child, [], [bonus]);
}

export async function takeBackBonus(
  change: FamilyChange,
  id: string,
  tap: { at?: Instant },
): Promise<void> {
  if (await answerIfErased(change, { kind: 'bonuses', id })) return;
  const at = dateTap(change, tap.at ?? change.now);
  const bonus = await requireRow(change, 'bonuses', id);
  const child = await requireChildAt(change, bonus.childId, at);
  const dayOf = (instant: Instant): Day => familyDayOf(instant, change.family);
  const refusal = undoRefusalOf(bonus, at, { balance: child.pointsBalance, dayOf });
  if (refusal) throw new HttpError(refusal);
  await eraseRow(change, 'bonuses', bonus);
  await recordPoints(change, child, [bonus], []);
}
