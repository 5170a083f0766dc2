import type { Instant, Redemption, Reward } from '../model/entities';

export type RequestStage =
  'requested' | 'approved' | 'given' | NonNullable<Redemption['returnedAs']>;

export function stageOf({ status, givenAt, returnedAs }: Redemption): RequestStage {
  if (status === 'declined') return returnedAs ?? status;
  return givenAt === null ? status : 'given';
}

/** It waits for a parent's answer, or for the reward itself. */
export function isUnderWay(request: Redemption): boolean {
  return ['requested', 'approved'].includes(stageOf(request));
}

export function withPointsReturned<Request extends Redemption>(
  request: Request,
  returnedAs: Redemption['returnedAs'],
  returnedAt: Instant,
): Request {
  return { ...request, status: 'declined', returnedAs, returnedAt };
}

export function isOfferedTo({ archived, childIds }: Reward, childId: string): boolean {
  return !archived && (childIds?.includes(childId) ?? true);
}
