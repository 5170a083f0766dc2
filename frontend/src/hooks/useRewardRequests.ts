import type { ChildIdentity, Redemption } from '@aile-panosu/core';
import { useRoster, useRedemptions } from './data';

/** Requests of every stage with their child, newest first. */
export function useRewardRequests(): (Redemption & { child: ChildIdentity })[] {
  const children = useRoster();
  return useRedemptions().flatMap((request) => {
    const child = children.find(({ id }) => id === request.childId);
    return child ? { ...request, child } : [];
  });
}
