import { INVITE_LENGTH, INVITE_PREFIX, type Family, type FamilyDraft } from '@aile-panosu/core';
import type { Db, FamilyRecord } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { randomCode } from '../../utils/secrets';
import { settleDays } from '../days/settling.service';
import { zonesAfterMove } from '../days/zones';
import type { FamilyChange } from '../rows/familyChange';
import { updateRow } from '../rows/rows.repository';
import { toWire } from '../rows/toWire';
import { findFamily } from './families.repository';

export async function generateInviteCode(db: Db): Promise<string> {
  const code = INVITE_PREFIX + randomCode(INVITE_LENGTH);
  return (await findFamily(db, 'inviteCode', code)) ? generateInviteCode(db) : code;
}

export async function editFamily(
  change: FamilyChange,
  edits: Partial<FamilyRecord>,
): Promise<Family> {
  change.family = await updateRow(change, 'families', change.family, edits);
  return toWire('families', change.family);
}

export async function renewInviteCode(change: FamilyChange): Promise<{ family: Family }> {
  return { family: await editFamily(change, { inviteCode: await generateInviteCode(change.db) }) };
}

export async function saveFamily(
  change: FamilyChange,
  id: string,
  draft: FamilyDraft,
): Promise<void> {
  if (id !== change.family.id) throw new HttpError('not_found');
  const hasMoved = draft.timeZone !== change.family.timeZone;
  const formerZones = hasMoved ? zonesAfterMove(change.family, change.now) : undefined;
  await editFamily(change, { ...draft, formerZones });
  await settleDays(change, { hasMoved });
}
