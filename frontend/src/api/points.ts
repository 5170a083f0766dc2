import type { Bonus, ChangeSet, Instant, PointsPage } from '@aile-panosu/core';
import { request, requestChanges } from './client';
import { decodePointsPage } from './decode';

export const putBonus = ({ id, childId, points, reason, at }: Bonus): Promise<ChangeSet> =>
  requestChanges('PUT', `/bonuses/${id}`, { childId, points, reason, at });

export const deleteBonus = (id: string, at: Instant): Promise<ChangeSet> =>
  requestChanges('DELETE', `/bonuses/${id}`, { at });

export const getPointsPage = (childId: string, after: string): Promise<PointsPage> =>
  request<PointsPage>('GET', `/children/${childId}/points?after=${after}`).then(decodePointsPage);
