import { describe, expect, test } from 'vitest';
import { canMerge, mergeChanges, pruneCache, shiftDay } from '../../src';
import { cacheOf, changes, child, DONE, instance, NOON, task, TODAY } from './rows';

const YESTERDAY = shiftDay(TODAY, -1);

describe('merging a change set', () => {
  const cache = cacheOf({
    children: [child(1)],
    tasks: [task(1), task(2)],
    instances: [instance(task(1)), instance(task(2)), instance(task(1), YESTERDAY)],
  });

  test('replaces changed rows, and keeps the identity of all others', () => {
    const done = instance(task(1), TODAY, DONE);
    const merged = mergeChanges(cache, changes(2, { instances: [done], tasks: [task(1)] }));
    expect(merged.cursor).toBe(2);
    expect(merged.days[TODAY]).toHaveLength(2);
    expect(merged.days[TODAY]).toContain(done);
    expect(merged.days[YESTERDAY]).toBe(cache.days[YESTERDAY]);
    expect(merged.lists.tasks).toBe(cache.lists.tasks);
  });

  test('takes a row that has only lost an optional field', () => {
    const asking = cacheOf({ families: [{ id: 'family', newcomerId: 'parent-2' }] });
    const families = [{ id: 'family' }];
    expect(mergeChanges(asking, changes(2, { families })).lists.families).toEqual(families);
  });

  test('orders rewards by cost, and then by the Turkish alphabet', () => {
    const rewards = [
      ['Dans', 5],
      ['Akvaryum', 9],
      ['Çizgi film', 5],
      ['Cam boyama', 5],
    ].map(([title, cost], index) => ({ id: `reward-${index}`, title, cost }));
    const titles = cacheOf({ rewards }).lists.rewards.map(({ title }) => title);
    expect(titles).toEqual(['Cam boyama', 'Çizgi film', 'Dans', 'Akvaryum']);
  });

  test('ignores a set that was overtaken, and a repeat', () => {
    const later = changes(3, { children: [child(1, { pointsBalance: 20 })] }, { since: 1 });
    const merged = mergeChanges(cache, later);
    const earlier = changes(2, { children: [child(1, { pointsBalance: 10 })] });
    expect(mergeChanges(merged, earlier)).toBe(merged);
    expect(mergeChanges(merged, later)).toBe(merged);
  });

  test('never moves today backwards', () => {
    expect(mergeChanges(cache, changes(1, {}, { today: YESTERDAY })).today).toBe(TODAY);
  });

  test.each([
    ['the next set', changes(2, {}), true],
    ['a set after a gap', changes(3, {}), false],
    ['another epoch', changes(2, {}, { epoch: 'restored' }), false],
    ['one page of several', changes(2, {}, { more: true }), false],
  ])('knows whether %s can be merged alone', (_, set, fits) => {
    expect(canMerge(cache, set)).toBe(fits);
  });

  test('children stay in the order in which they were added, however they arrive', () => {
    const merged = mergeChanges(cache, changes(2, { children: [child(10), child(2)] }));
    expect(merged.lists.children.map(({ id }) => id)).toEqual(['child-1', 'child-2', 'child-10']);
  });

  test('a parent is removed by their user id', () => {
    const both = cacheOf({ parents: [{ userId: 'a' }, { userId: 'b' }] });
    const merged = mergeChanges(both, changes(2, {}, { removed: [{ kind: 'parents', id: 'a' }] }));
    expect(merged.lists.parents).toEqual([{ userId: 'b' }]);
  });
});

describe('removing a row that owns others', () => {
  const ofBoth = (kind) =>
    [1, 2].map((number) => ({ id: `${kind}-${number}`, childId: `child-${number}` }));
  const tasks = [task(1), task(2, { childId: 'child-2' })];
  const rows = {
    children: [child(1), child(2)],
    tasks,
    instances: tasks.map((one) => instance(one)),
    redemptions: ofBoth('request'),
    badges: ofBoth('badge'),
    notes: ofBoth('note'),
    goals: ofBoth('goal'),
    goalSteps: [1, 2].map((number) => ({ id: `step-${number}`, goalId: `goal-${number}` })),
    restDays: ofBoth('rest'),
  };
  const without = (kind, id) =>
    mergeChanges(cacheOf(rows), changes(2, {}, { removed: [{ kind, id }] }));

  test("a child takes along all that is the child's, and nothing of a sibling's", () => {
    const ofSibling = Object.entries(rows).map(([kind, list]) => [kind, list.slice(1)]);
    expect(without('children', 'child-1')).toEqual({
      ...cacheOf(Object.fromEntries(ofSibling)),
      cursor: 2,
    });
  });

  test('a goal takes along its steps', () => {
    expect(without('goals', 'goal-1').lists.goalSteps).toEqual([rows.goalSteps[1]]);
  });
});

describe('pruning', () => {
  const daysAgo = (days, fields = {}) => instance(task(1), shiftDay(TODAY, -days), fields);

  test('keeps 35 days, every claim and the named instances', () => {
    const kept = [daysAgo(0), daysAgo(34), daysAgo(400, { status: 'claimed' }), daysAgo(90)];
    const pruned = pruneCache(cacheOf({ instances: [...kept, daysAgo(35)] }), [daysAgo(90).id]);
    expect(pruned.days).toEqual(cacheOf({ instances: kept }).days);
  });

  test('drops requests decided long ago, and none that is under way or has just changed', () => {
    const longAgo = '2025-01-01T09:00:00.000Z';
    const redemptions = [
      { id: 'just-given', status: 'approved', givenAt: NOON },
      { id: 'just-refunded', status: 'declined', givenAt: longAgo, returnedAt: NOON },
      { id: 'old', status: 'approved', givenAt: longAgo },
      { id: 'to-give', status: 'approved', givenAt: null },
      { id: 'waiting', status: 'requested', givenAt: null, decidedAt: null },
    ].map((row) => ({ createdAt: longAgo, decidedAt: longAgo, returnedAt: null, ...row }));
    const { lists } = pruneCache(cacheOf({ redemptions }));
    expect(lists.redemptions.map(({ id }) => id).sort()).toEqual([
      'just-given',
      'just-refunded',
      'to-give',
      'waiting',
    ]);
  });
});
