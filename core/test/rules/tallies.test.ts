import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  areaHighlightsOf,
  AREAS,
  areaTalliesOf,
  countedInstances,
  isAllDone,
  isRestDay,
  percentOf,
  requiredTallyOf,
  tallyOf,
} from '../../src';
import { forAll, instanceWith, MONDAY, TUESDAY, WEDNESDAY } from '../samples';

const withStatuses = (statuses) => statuses.map((status) => instanceWith({ status }));
const doneOutOf = (done, scheduled, fields) =>
  Array.from({ length: scheduled }, (_, index) =>
    instanceWith({ status: index < done ? 'done' : 'missed', ...fields }),
  );

describe('completion', () => {
  test.each([
    [[], null],
    [['pending'], 0],
    [['done', 'done'], 100],
    [['done', 'missed', 'pending'], 33],
    [['done', 'done', 'missed'], 67],
    [['done', 'claimed', 'claimed', 'claimed', 'claimed'], 20],
  ])('of %j is %j', (statuses, percent) => {
    const tally = tallyOf(withStatuses(statuses));
    expect(percentOf(tally)).toBe(percent);
    expect(isAllDone(tally)).toBe(percent === 100);
  });

  test('counts an excused task, and forgives each unfinished one once', () => {
    const excused = ['done', 'claimed', 'missed'].map((status) => ({ status, excused: true }));
    expect(tallyOf(excused)).toEqual({ scheduled: 3, done: 1, forgiven: 2 });
  });

  test.each([
    [{ skipped: true, status: 'missed' }, 1, true],
    [{ once: true, status: 'pending' }, 1, true],
    [{ once: true, status: 'claimed' }, 1, true],
    [{ once: true, status: 'done' }, 2, true],
    [{ extra: true, status: 'pending' }, 2, true],
    [{ extra: true, status: 'missed' }, 1, true],
    [{ excused: true, status: 'missed' }, 2, false],
  ])(
    'beside a done task, %j makes %i in the figures; complete: %s',
    (fields, count, isComplete) => {
      const day = [instanceWith({ status: 'done' }), instanceWith(fields)];
      expect([tallyOf(day).scheduled, isAllDone(requiredTallyOf(day))]).toEqual([
        count,
        isComplete,
      ]);
    },
  );

  test('never rounds some effort down to nothing, nor up to everything', () => {
    expect(percentOf(tallyOf(doneOutOf(1, 450)))).toBe(1);
    expect(percentOf(tallyOf(doneOutOf(449, 450)))).toBe(99);
  });
});

describe('rest days', () => {
  const restDays = [
    { from: '2026-12-31', to: '2026-12-31' },
    { from: MONDAY, to: TUESDAY },
  ];

  test('include both ends of their range', () => {
    const days = ['2026-12-31', '2027-01-10', MONDAY, TUESDAY, WEDNESDAY];
    expect(days.filter((day) => isRestDay(day, restDays))).toEqual(['2026-12-31', MONDAY, TUESDAY]);
  });

  test('count only what was done on them', () => {
    const unfinishedRest = doneOutOf(1, 3, { date: MONDAY });
    const others = [...doneOutOf(2, 2, { date: TUESDAY }), ...doneOutOf(1, 3, { date: WEDNESDAY })];
    expect(countedInstances([...unfinishedRest, ...others], restDays)).toEqual([
      unfinishedRest[0],
      ...others,
    ]);
    expect(countedInstances(withStatuses(['pending', 'claimed']), restDays)).toEqual([]);
  });
});

describe('areas', () => {
  const instancesOf = (counts) =>
    Object.entries(counts).flatMap(([area, [done, all]]) => doneOutOf(done, all, { area }));
  const highlightsOf = (counts) => areaHighlightsOf(instancesOf(counts));

  test("a period's rate sums the counts of its days", () => {
    const days = [...doneOutOf(1, 1, { date: MONDAY }), ...doneOutOf(1, 9, { date: TUESDAY })];
    const rates = areaTalliesOf(days).map((tally) => [tally.area, percentOf(tally)]);
    expect(rates).toEqual(AREAS.map((area) => [area, area === 'selfcare' ? 20 : null]));
  });

  const namesIn = (highlights) =>
    highlights && Object.values(highlights).map((areas) => areas.map(({ area }) => area).join());

  test('are named by rate, with their counts', () => {
    expect(highlightsOf({ selfcare: [20, 40], social: [5, 5], academic: [6, 8] })).toMatchObject({
      strongest: [{ area: 'social', done: 5, scheduled: 5 }],
      toSupport: [{ area: 'selfcare', done: 20, scheduled: 40 }],
    });
  });

  test('that tie are all named, and one with scant evidence never is', () => {
    const counts = {
      responsibility: [1, 1],
      selfcare: [9, 10],
      social: [18, 20],
      academic: [3, 6],
      physical: [5, 10],
    };
    expect(namesIn(highlightsOf(counts))).toEqual(['selfcare,social', 'academic,physical']);
  });

  test.each([
    {},
    { social: [1, 8] },
    { social: [2, 6], physical: [3, 9] },
    { social: [1, 1], physical: [0, 1] },
    { social: [20, 20], physical: [0, 4] },
    { social: [20, 20], physical: [19, 20] },
  ])('none is named for %j', (counts) => {
    expect(highlightsOf(counts)).toBeNull();
  });

  test('promise 10: no task that is open, waiting, excused or not needed moves a highlight', () => {
    const area = fc.constantFrom(...AREAS.slice(0, 2));
    const settled = fc.record({ area, status: fc.constantFrom('done', 'missed') });
    const unsettled = fc.tuple(
      area,
      fc.constantFrom(
        { status: 'pending' },
        { status: 'claimed' },
        ...['excused', 'skipped', 'extra'].map((flag) => ({ status: 'missed', [flag]: true })),
      ),
    );
    forAll(
      fc.array(settled, { minLength: 20, maxLength: 30 }),
      fc.array(unsettled),
      (known, others) => {
        const all = [...known, ...others.map(([area, fields]) => ({ area, ...fields }))];
        expect(areaHighlightsOf(all)).toEqual(areaHighlightsOf(known));
      },
    );
  });
});
