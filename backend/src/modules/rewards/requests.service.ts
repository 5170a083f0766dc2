import { isOfferedTo, withPointsReturned, type RedemptionDraft } from '@aile-panosu/core';
import type { Records } from '../../database/tables';
import { HttpError } from '../../utils/httpError';
import { recordPoints } from '../progress/progress.service';
import { hasTombstone, insertTombstone } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { findRow, updateRow } from '../rows/rows.repository';
import { createRow, requireChild, requireRow } from '../rows/rows.service';
import { findOldestWaiting, findSettledWith } from './requests.repository';

type Request = Records['redemptions'];

/** Without a patch it writes nothing, and answers a repeated call like the first. */
async function saveRequest(
  change: FamilyChange,
  request: Request,
  patch: Partial<Request> = {},
): Promise<void> {
  const child = await requireChild(change, request.childId);
  const saved = await updateRow(change, 'redemptions', request, patch);
  await recordPoints(change, child, [request], [saved]);
}

/** A deleted child's request is not found, whatever became of it. */
async function requireRequest(change: FamilyChange, id: string): Promise<Request> {
  const request = await requireRow(change, 'redemptions', id);
  await requireChild(change, request.childId);
  return request;
}

const alreadyDecided = ({ status }: Request): HttpError =>
  new HttpError('already_decided', { status });

export async function decideRequest(
  change: FamilyChange,
  id: string,
  status: 'approved' | 'declined',
  parentId: string,
): Promise<void> {
  const request = await requireRequest(change, id);
  const decided = request.returnedAs === 'refunded' ? 'approved' : request.status;
  if (decided === status && request.decidedBy === parentId) return saveRequest(change, request);
  if (request.status !== 'requested') throw alreadyDecided(request);

  const answered =
    status === 'declined' ? withPointsReturned(request, status, change.now) : { status };
  await saveRequest(change, request, { ...answered, decidedBy: parentId, decidedAt: change.now });
}

/** Sets the cost aside at once. With `approve`, a request of the child's that waits is approved instead. */
export async function requestReward(
  change: FamilyChange,
  { approve, cost: shownCost, ...draft }: RedemptionDraft,
  parentId: string,
): Promise<void> {
  const { db, now } = change;
  const repeated =
    (await findRow(change, 'redemptions', draft.id)) ?? (await findSettledWith(db, draft));
  if (repeated) return saveRequest(change, repeated);

  const child = await requireChild(change, draft.childId);
  const reward = await requireRow(change, 'rewards', draft.rewardId);
  if (!isOfferedTo(reward, child.id)) throw new HttpError('not_found');
  const waiting = approve ? await findOldestWaiting(db, draft) : undefined;
  const cost = Math.min(reward.cost, waiting?.cost ?? reward.cost);
  if (cost > (shownCost ?? cost))
    throw new HttpError('price_changed', { cost: String(reward.cost) });
  if (waiting) {
    await saveRequest(change, waiting, { cost, settledWith: draft.id });
    return decideRequest(change, waiting.id, 'approved', parentId);
  }
  if (child.pointsBalance < cost) throw new HttpError('not_enough_points');

  const request = await createRow(change, 'redemptions', {
    ...draft,
    cost,
    title: reward.title,
    icon: reward.icon,
    status: 'requested',
    createdAt: now,
    decidedBy: null,
    decidedAt: null,
    givenAt: null,
    returnedAs: null,
    returnedAt: null,
  });
  await recordPoints(change, child, [], [request]);
  if (approve) await decideRequest(change, draft.id, 'approved', parentId);
}

export async function markGiven(change: FamilyChange, id: string): Promise<void> {
  const request = await requireRequest(change, id);
  if (request.status === 'requested') throw new HttpError('not_approved');
  if (request.status === 'declined' && request.givenAt === null) throw alreadyDecided(request);
  await saveRequest(change, request, { givenAt: request.givenAt ?? change.now });
}

/** Also after "Verildi", which can be a slip too. Points that have gone back do not go back again. */
export async function refundRequest(change: FamilyChange, id: string): Promise<void> {
  const request = await requireRequest(change, id);
  if (request.status === 'requested') throw new HttpError('not_approved');
  if (request.status === 'declined') return saveRequest(change, request);
  await saveRequest(change, request, withPointsReturned(request, 'refunded', change.now));
}

/** It gets no `decidedAt`, so no app tells the child of a no. */
export async function withdrawRequest(
  change: FamilyChange,
  id: string,
  { inTransit }: { inTransit: boolean },
): Promise<void> {
  if (inTransit && !(await findRow(change, 'redemptions', id))) {
    // Should the request still arrive, its id is a deleted one.
    const gone = { kind: 'redemptions', id } as const;
    if (!(await hasTombstone(change, gone))) await insertTombstone(change, gone);
    return;
  }
  const request = await requireRequest(change, id);
  if (request.status === 'approved') throw alreadyDecided(request);
  if (request.status === 'declined') return saveRequest(change, request);
  await saveRequest(change, request, withPointsReturned(request, 'withdrawn', change.now));
}
