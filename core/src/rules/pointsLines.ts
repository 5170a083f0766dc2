import type { Bonus, Day, Instant, Redemption, Task, TaskInstance } from '../model/entities';
import { descending } from '../model/order';
import { stageOf, type RequestStage } from './requests';

interface LineOf<Kind> {
  kind: Kind;
  /** Of the instance, the Aferin or the request. */
  id: string;
  /** Signed. All of a child's lines add up to the balance. */
  points: number;
  at: Instant;
  /** The parent who ticked, gave or answered. */
  by: string | null;
  title: string;
  icon: string;
}

export type PointsLine =
  | (LineOf<'task'> & Pick<TaskInstance, 'area'> & { date: Day })
  | LineOf<'bonus'>
  | (LineOf<'reward' | 'rewardReturned'> & { stage: RequestStage });

export interface PointsPage {
  lines: PointsLine[];
  next: string | null;
}

interface PointsRows {
  ticks: readonly { instance: TaskInstance; task: Pick<Task, 'title' | 'icon'> }[];
  bonuses: readonly Bonus[];
  redemptions: readonly Redemption[];
}

/** A line's place among the others. It sorts as text, and after the bare instant. */
export function cursorOf({ at, id, kind }: PointsLine): string {
  return `${at}_${id}_${kind}`;
}

function tickLines({ instance, task: { title, icon } }: PointsRows['ticks'][number]): PointsLine[] {
  const { id, pointsAwarded: points, doneAt: at, doneBy: by, date, area } = instance;
  return at === null ? [] : [{ kind: 'task', id, points, at, by, title, icon, date, area }];
}

function bonusLine({ id, points, at, givenBy: by, reason: title }: Bonus): PointsLine {
  return { kind: 'bonus', id, points, at, by, title, icon: '' };
}

/** The cost leaves with the request, and comes back on a line of its own. */
function requestLines(request: Redemption): PointsLine[] {
  const { id, cost, title, icon, createdAt, decidedBy, returnedAt, returnedAs } = request;
  const line = { id, title, icon, stage: stageOf(request) };
  const [approvedBy, declinedBy] =
    returnedAs === 'declined' ? [null, decidedBy] : [decidedBy, null];
  const spent: PointsLine = {
    ...line,
    kind: 'reward',
    points: -cost,
    at: createdAt,
    by: approvedBy,
  };
  if (returnedAt === null) return [spent];
  return [spent, { ...line, kind: 'rewardReturned', points: cost, at: returnedAt, by: declinedBy }];
}

/** Newest first. The server pages through them, and a phone makes the recent ones from its cache. */
export function pointsLinesOf({ ticks, bonuses, redemptions }: PointsRows): PointsLine[] {
  return [
    ...ticks.flatMap(tickLines),
    ...bonuses.map(bonusLine),
    ...redemptions.flatMap(requestLines),
  ].sort(
    descending(
      ({ at }) => at,
      ({ id }) => id,
      ({ kind }) => kind,
    ),
  );
}
