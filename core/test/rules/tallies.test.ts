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

  test('count as days with no tasks, unless everything was done', () => {
    const unfinishedRest = doneOutOf(1, 3, { date: MONDAY });
    const others = [...doneOutOf(2, 2, { date: TUESDAY }), ...doneOutOf(1, 3, { date: WEDNESDAY })];
    expect(countedInstances([...unfinishedRest, ...others], restDays)).toEqual(others);
    expect(countedInstances(withStatuses(['done', 'claimed']), restDays)).toEqual([]);
  });
});

describe('areas', () => {
  const instancesOf = (counts) =>
    Object.entries(counts).flatMap(([area, [done, all]]) => doneOutOf(done, all, { area }));
  const highlightsOf = (counts) => areaHighlightsOf(areaTalliesOf(instancesOf(counts)));

  test("a period's rate sums the counts of its days", () => {
    const days = [...doneOutOf(1, 1, { date: MONDAY }), ...doneOutOf(1, 9, { date: TUESDAY })];
    const rates = areaTalliesOf(days).map((tally) => [tally.area, percentOf(tally)]);
    expect(rates).toEqual(AREAS.map((area) => [area, area === 'selfcare' ? 20 : null]));
  });

  test('are named by rate, with their counts, among those that had tasks', () => {
    expect(highlightsOf({ selfcare: [20, 40], social: [2, 2], academic: [6, 8] })).toMatchObject({
      strongest: { area: 'social', done: 2, scheduled: 2 },
      toSupport: { area: 'selfcare', done: 20, scheduled: 40 },
    });
  });

  test.each([
    {},
    { social: [1, 4] },
    { social: [1, 3], physical: [3, 9] },
    { social: [0, 3], physical: [0, 1] },
  ])('none is named for %j', (counts) => {
    expect(highlightsOf(counts)).toBeNull();
  });

  test('the named ones hold the highest and the lowest rate', () => {
    const anyInstance = fc.record({
      area: fc.constantFrom(...AREAS),
      status: fc.constantFrom('done', 'done', 'claimed', 'missed'),
    });
    const rateOf = ({ done, scheduled }) => done / scheduled;
    forAll(fc.array(anyInstance, { maxLength: 30, size: 'max' }), (instances) => {
      const tallies = Object.freeze(areaTalliesOf(instances));
      const rates = tallies.filter(({ scheduled }) => scheduled > 0).map(rateOf);
      const named = areaHighlightsOf(tallies);
      expect(named && [rateOf(named.toSupport), rateOf(named.strongest)]).toEqual(
        new Set(rates).size > 1 ? [Math.min(...rates), Math.max(...rates)] : null,
      );
    });
  });
});
