import { cursorOf, LIMITS, pointsLinesOf, type PointsPage } from '@aile-panosu/core';
import type { FamilyChange } from '../rows/familyChange';
import { requireChild, requireRow } from '../rows/rows.service';
import { listLatest } from './lines.repository';

const END_OF_TIME = '9999-12-31T23:59:59.999Z';

/** Reads at most a page's worth of each kind of line, however long the history, and keeps the newest. */
export async function readPointsLines(
  change: FamilyChange,
  { id: childId, after }: { id: string; after: string },
): Promise<PointsPage> {
  const { db } = change;
  await requireChild(change, childId);
  const cursor = after || END_OF_TIME;
  const [at = '', id = ''] = cursor.split('_');
  // One more for the cursor's own row, and one to tell whether a page follows.
  const limit = LIMITS.linesPerPage + 2;
  const instances = await listLatest(db, 'instances', 'doneAt', {
    childId,
    at,
    id,
    since: '',
    limit,
  });
  // Ticks mostly fill the page, and nothing older than they are can then be on it.
  const window = { childId, at, id, since: instances[limit - 1]?.doneAt ?? '', limit };

  const taskIds = [...new Set(instances.map(({ taskId }) => taskId))];
  const tasks = await Promise.all(taskIds.map((taskId) => requireRow(change, 'tasks', taskId)));
  const requests = [
    ...(await listLatest(db, 'redemptions', 'createdAt', window)),
    ...(await listLatest(db, 'redemptions', 'returnedAt', window)),
  ];
  const older = pointsLinesOf({
    ticks: tasks.flatMap((task) =>
      instances.filter(({ taskId }) => taskId === task.id).map((instance) => ({ instance, task })),
    ),
    bonuses: await listLatest(db, 'bonuses', 'at', window),
    redemptions: [...new Map(requests.map((request) => [request.id, request])).values()],
  }).filter((line) => cursorOf(line) < cursor);

  const lines = older.slice(0, LIMITS.linesPerPage);
  const last = lines.at(-1);
  return { lines, next: last && older.length > lines.length ? cursorOf(last) : null };
}
