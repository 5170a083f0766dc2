import { describe, expect, test } from 'vitest';
import {
  daysIn,
  markNewsSeen,
  nextNews,
  openInstance,
  shiftDay,
  withPointsReturned,
} from '../../src';
import { MONDAY, TASK, TUESDAY, WEDNESDAY } from '../samples';

const noonOf = (day) => `${day}T09:00:00.000Z`;

function entry(number, day, doneAt = noonOf(day), childId = 'ada') {
  const task = { ...TASK, childId, id: TASK.id.slice(0, -2) + String(number).padStart(2, '0') };
  const instance = { ...openInstance(task, day, day), ...(doneAt && { status: 'done', doneAt }) };
  return { task, instance };
}
const open = (number, day) => entry(number, day, null);
const many = (length, day) => Array.from({ length }, (_, number) => entry(number, day));
const request = (id, status, day, rewardId = id) => ({
  id,
  rewardId,
  childId: 'ada',
  status,
  createdAt: noonOf(MONDAY),
  decidedAt: day && noonOf(day),
  givenAt: null,
});

/** Opens child mode and taps every piece of news away. */
function visit(before, today, rows = {}) {
  const view = { entriesByDay: {}, bonuses: [], badges: [], redemptions: [], ...rows };
  const next = (told) => nextNews(view, told, { childId: 'ada', today, utcOffsetMinutes: 180 });
  const heard = [];
  let told = markNewsSeen(before, today);
  for (let news = next(told); news && heard.length < 10; news = next(told)) {
    heard.push(`${news.kind} ${news.subjects.length}`);
    told = markNewsSeen(told, today, news.keys);
  }
  return { heard, told: JSON.parse(JSON.stringify(told)) };
}

const sinceMonday = visit(undefined, MONDAY).told;

describe('news for a child', () => {
  test('each kind is told once and as one, also when it happened between visits', () => {
    const rows = {
      entriesByDay: { [TUESDAY]: many(20, TUESDAY) },
      badges: [{ childId: 'ada', badgeKey: 'first_task', awardedAt: noonOf(TUESDAY) }],
      redemptions: [
        request('a', 'approved', TUESDAY),
        request('b', 'declined', TUESDAY),
        request('c', 'requested', null),
      ],
    };
    const { heard, told } = visit(sinceMonday, WEDNESDAY, rows);
    expect(heard).toEqual(['confirmed 20', 'finished 1', 'badge 1', 'declined 1', 'approved 1']);
    expect(visit(told, WEDNESDAY, rows).heard).toEqual([]);
  });

  test.each([
    ['approved', 'declined'],
    ['declined', 'approved'],
  ])('of a reward that was %s and then %s, only the approval is told', (first, last) => {
    const redemptions = [
      request('b', last, WEDNESDAY, 'park'),
      request('a', first, TUESDAY, 'park'),
    ];
    expect(visit(sinceMonday, WEDNESDAY, { redemptions }).heard).toEqual(['approved 1']);
  });

  test('a no is told where the yes was for an earlier wish', () => {
    const again = { ...request('b', 'declined', WEDNESDAY, 'park'), createdAt: noonOf(WEDNESDAY) };
    const redemptions = [again, request('a', 'approved', TUESDAY, 'park')];
    expect(visit(sinceMonday, WEDNESDAY, { redemptions }).heard).toEqual([
      'declined 1',
      'approved 1',
    ]);
  });

  test('a withdrawn request is no news, and a refund is told after its approval was', () => {
    const approved = request('a', 'approved', MONDAY);
    const { told } = visit(sinceMonday, MONDAY, { redemptions: [approved] });
    const redemptions = [
      withPointsReturned(approved, 'refunded', noonOf(TUESDAY)),
      withPointsReturned(request('b', 'requested', null), 'withdrawn', noonOf(TUESDAY)),
    ];
    expect(visit(told, TUESDAY, { redemptions }).heard).toEqual(['refunded 1']);
  });

  test('a first reward that was a slip is not celebrated', () => {
    const redemptions = [
      withPointsReturned(request('a', 'approved', MONDAY), 'refunded', noonOf(MONDAY)),
    ];
    const badges = [{ childId: 'ada', badgeKey: 'first_reward', awardedAt: noonOf(MONDAY) }];
    expect(visit(sinceMonday, MONDAY, { redemptions, badges }).heard).toEqual(['refunded 1']);
  });

  test("an Aferin is told once, and a sibling's never", () => {
    const bonuses = ['ada', 'can'].map((childId) => ({ id: childId, childId, at: noonOf(MONDAY) }));
    const { heard, told } = visit(sinceMonday, MONDAY, { bonuses });
    expect([heard, visit(told, TUESDAY, { bonuses }).heard]).toEqual([['bonus 1'], []]);
  });

  test.each(['skipped', 'once', 'extra'])(
    'an open task that is %s holds up no finished day',
    (flag) => {
      const { task, instance } = open(2, MONDAY);
      const day = [entry(1, MONDAY), { task, instance: { ...instance, [flag]: true } }];
      const { heard } = visit(sinceMonday, MONDAY, { entriesByDay: { [MONDAY]: day } });
      expect(heard).toEqual(['confirmed 1', 'finished 1']);
    },
  );

  test('an undo and a new tick, even on the next day, repeat nothing', () => {
    const ticked = visit(sinceMonday, MONDAY, { entriesByDay: { [MONDAY]: [entry(1, MONDAY)] } });
    const undone = visit(ticked.told, MONDAY, { entriesByDay: { [MONDAY]: [open(1, MONDAY)] } });
    const again = { entriesByDay: { [MONDAY]: [entry(1, MONDAY, noonOf(TUESDAY))] } };
    expect([undone.heard, visit(undone.told, TUESDAY, again).heard]).toEqual([[], []]);
  });

  test('an offline tick that arrives after later ones were told is still celebrated', () => {
    const tuesday = { [TUESDAY]: [entry(1, TUESDAY)] };
    const { told } = visit(sinceMonday, TUESDAY, { entriesByDay: tuesday });
    const entriesByDay = { [MONDAY]: [entry(1, MONDAY), open(2, MONDAY)], ...tuesday };
    expect(visit(told, WEDNESDAY, { entriesByDay }).heard).toEqual(['confirmed 1']);
  });

  test("a first visit tells only of the family's today", () => {
    const halfPastMidnight = `${TUESDAY}T21:30:00.000Z`;
    const { heard } = visit(undefined, WEDNESDAY, {
      entriesByDay: {
        [TUESDAY]: many(5, TUESDAY),
        [WEDNESDAY]: [entry(1, WEDNESDAY, halfPastMidnight), open(2, WEDNESDAY)],
      },
      badges: [{ childId: 'ada', badgeKey: 'tasks_100', awardedAt: noonOf('2023-03-01') }],
      redemptions: [request('a', 'declined', TUESDAY)],
    });
    expect(heard).toEqual(['confirmed 1']);
  });

  test("a sibling's news is not told, and a sibling's open task holds up no finished day", () => {
    const { heard } = visit(sinceMonday, MONDAY, {
      entriesByDay: {
        [MONDAY]: [
          entry(1, MONDAY),
          entry(2, MONDAY, noonOf(MONDAY), 'can'),
          entry(3, MONDAY, null, 'can'),
        ],
      },
      badges: [{ childId: 'can', badgeKey: 'first_task', awardedAt: noonOf(MONDAY) }],
      redemptions: [{ ...request('a', 'approved', MONDAY), childId: 'can' }],
    });
    expect(heard).toEqual(['confirmed 1', 'finished 1']);
  });

  test('a months-old claim is celebrated when confirmed, without calling its day finished', () => {
    const entriesByDay = { '2026-10-01': [entry(1, '2026-10-01', noonOf(MONDAY))] };
    expect(visit(sinceMonday, MONDAY, { entriesByDay }).heard).toEqual(['confirmed 1']);
  });

  test('a visit with the clock a year ahead silences nothing afterwards', () => {
    const { told } = visit(undefined, '2028-01-01');
    expect(visit(told, MONDAY, { redemptions: [request('a', 'approved', MONDAY)] }).heard).toEqual([
      'approved 1',
    ]);
  });

  test('the record stays small, and what it forgets is never told again', () => {
    const rows = { entriesByDay: {} };
    let told;
    for (const day of daysIn({ from: MONDAY, to: shiftDay(MONDAY, 50) })) {
      rows.entriesByDay[day] = many(15, day);
      const outcome = visit(told, day, rows);
      told = outcome.told;
      expect(outcome.heard).toEqual(['confirmed 15', 'finished 1']);
      expect(JSON.stringify(told).length).toBeLessThan(9000);
    }
  });
});
