import {
  moveBalance,
  type RedemptionDraft,
  type Reward,
  type RewardDraft,
} from '@aile-panosu/core';
import type { Records } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { awardBadges } from '../progress/badges.service';
import { includeRow, type FamilyChange } from '../rows/familyChange';
import { findRow, updateRow } from '../rows/rows.repository';
import { createRow, requireChild, requireRow } from '../rows/rows.service';

export async function saveReward(
  change: FamilyChange,
  id: string,
  draft: RewardDraft,
): Promise<Reward> {
  const stored = await findRow(change, 'rewards', id);
  if (stored) return updateRow(change, 'rewards', stored, draft);
  return createRow(change, 'rewards', { ...draft, id });
}

async function answerRepeat(change: FamilyChange, request: Records['redemptions']): Promise<void> {
  includeRow(change.changed, 'children', await requireChild(change, request.childId));
  includeRow(change.changed, 'redemptions', request);
}

export async function decideRequest(
  change: FamilyChange,
  id: string,
  status: 'approved' | 'declined',
  parentId: string,
): Promise<void> {
  const request = await requireRow(change, 'redemptions', id);
  const isOwnRepeat = request.status === status && request.decidedBy === parentId;
  if (isOwnRepeat) return answerRepeat(change, request);
  const child = await requireChild(change, request.childId);
  if (request.status !== 'requested') {
    throw new HttpError('already_decided', { status: request.status });
  }

  const decision = { status, decidedBy: parentId, decidedAt: change.now };
  const decided = await updateRow(change, 'redemptions', request, decision);
  const totals = moveBalance(child, [request], [decided]);
  await awardBadges(change, child, await updateRow(change, 'children', child, totals));
}

/** Sets the cost aside at once. */
export async function requestReward(
  change: FamilyChange,
  { approve, ...draft }: RedemptionDraft,
  parentId: string,
): Promise<void> {
  const repeated = await findRow(change, 'redemptions', draft.id);
  if (repeated) return answerRepeat(change, repeated);

  const child = await requireChild(change, draft.childId);
  const { cost, archived } = await requireRow(change, 'rewards', draft.rewardId);
  if (archived) throw new HttpError('not_found');
  if (child.pointsBalance < cost) throw new HttpError('not_enough_points');

  const request = await createRow(change, 'redemptions', {
    ...draft,
    cost,
    status: 'requested',
    createdAt: change.now,
    decidedBy: null,
    decidedAt: null,
  });
  await updateRow(change, 'children', child, moveBalance(child, [], [request]));
  if (approve) await decideRequest(change, draft.id, 'approved', parentId);
}
