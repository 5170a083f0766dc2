import { describe, expect, test } from 'vitest';
import {
  EMPTY_VIEW,
  mergeChanges,
  overlayMarks,
  previewMark,
  projectCache,
  shiftDay,
  viewOf,
} from '../../src';
import { cacheOf, changes, child, DONE, instance, NOON, task, TODAY } from './rows';

const LATER = `${TODAY}T10:00:00.000Z`;
const mark = (on, status, at = NOON) => ({ parentId: 'parent-1', instance: on, status, at });
const statuses = (cache, day) => cache.days[day].map(({ status }) => status).sort();

describe('the queue laid over the cache', () => {
  const open = instance(task(1));
  const cache = cacheOf({ children: [child(1)], tasks: [task(1)], instances: [open] });
  const paid = (pointsBalance) =>
    mergeChanges(
      cache,
      changes(2, {
        children: [child(1, { pointsBalance, doneCount: 1 })],
        instances: [{ ...open, ...DONE }],
      }),
    );

  test('a tick shows its points, and an undo takes back just those', () => {
    const ticked = overlayMarks(cache, [mark(open, 'done')]);
    expect(ticked.lists.children[0]).toMatchObject({ pointsBalance: 10, doneCount: 1 });
    const undone = overlayMarks(ticked, [mark(open, 'pending', LATER)]);
    expect(undone.lists.children).toEqual([child(1)]);
    expect(statuses(undone, TODAY)).toEqual(['pending']);
  });

  test('a mark whose effect has arrived is not counted twice', () => {
    expect(overlayMarks(paid(10), [mark(open, 'done')])).toEqual(paid(10));
  });

  test('an undo of spent points is refused, and later marks still show', () => {
    const undo = mark(open, 'pending', LATER);
    expect(previewMark(paid(0), undo)).toEqual({ refusal: 'points_spent' });
    const shown = overlayMarks(paid(0), [undo, mark(instance(task(2)), 'done', LATER)]);
    expect(statuses(shown, TODAY)).toEqual(['done', 'done']);
    expect(shown.lists.children[0].pointsBalance).toBe(10);
  });

  test('a tick on a day older than the cache shows too', () => {
    const shown = overlayMarks(cache, [mark(instance(task(1), '2026-03-01'), 'done')]);
    expect(statuses(shown, '2026-03-01')).toEqual(['done']);
  });

  test('a mark for an erased child shows nothing', () => {
    const ofErased = instance(task(2, { childId: 'child-9' }));
    expect(overlayMarks(cache, [mark(ofErased, 'done')])).toBe(cache);
  });
});

describe('days that the server has not opened yet', () => {
  const tasks = [
    task(1),
    task(2, { weekdays: [1, 3] }),
    task(3, { active: false }),
    task(4, { deletedAt: NOON }),
  ];
  const cache = cacheOf({
    children: [child(1, { pointsBalance: 10 })],
    tasks,
    instances: [
      instance(task(1)),
      instance(task(2), TODAY, { status: 'claimed' }),
      instance(task(3), TODAY, DONE),
    ],
  });

  test('follow the cached tasks, and cost no points and no claim', () => {
    const wednesday = projectCache(cache, '2027-01-13');
    expect(statuses(wednesday, TODAY)).toEqual(['claimed', 'done', 'missed']);
    expect(statuses(wednesday, '2027-01-12')).toEqual(['missed']);
    expect(statuses(wednesday, '2027-01-13')).toEqual(['pending', 'pending']);
    expect(wednesday.lists).toBe(cache.lists);
  });

  test('reach back no further than the 60 days that the server fills', () => {
    const { days } = projectCache(cache, shiftDay(TODAY, 100));
    expect(Object.keys(days).sort().slice(0, 2)).toEqual([TODAY, shiftDay(TODAY, 41)]);
  });
});

describe('the view', () => {
  const YESTERDAY = shiftDay(TODAY, -1);
  const tasks = [task(1, { slot: 'night' }), task(2), task(3, { childId: 'child-2' })];
  const cache = cacheOf({
    children: [child(1), child(2)],
    tasks,
    instances: tasks.flatMap((one) => [instance(one), instance(one, YESTERDAY)]),
    notes: [{ id: 'note', childId: 'child-2' }],
  });
  const view = viewOf(cache, EMPTY_VIEW);
  const titles = (entries) => entries.map((entry) => entry.task.title);
  const after = (rows) => viewOf(mergeChanges(cache, changes(2, rows)), view);

  test('orders entries by day, slot and the order in which tasks were added', () => {
    expect(Object.keys(view.entriesByDay)).toEqual([YESTERDAY, TODAY]);
    expect(titles(view.entriesByDay[TODAY])).toEqual(['Görev 2', 'Görev 3', 'Görev 1']);
  });

  test('a tap renews one entry and one child, and its reply renews nothing', () => {
    const tapped = viewOf(overlayMarks(cache, [mark(instance(task(2)), 'done')]), view);
    const kept = (rows, before) => rows.map((row, index) => row === before[index]);
    expect(kept(tapped.entriesByDay[TODAY], view.entriesByDay[TODAY])).toEqual([false, true, true]);
    expect(kept(tapped.children, view.children)).toEqual([false, true]);
    expect(tapped.entriesByDay[YESTERDAY]).toBe(view.entriesByDay[YESTERDAY]);

    const reply = changes(2, {
      children: [child(1, { pointsBalance: 10, doneCount: 1 })],
      instances: [instance(task(2), TODAY, DONE)],
    });
    const answered = viewOf(mergeChanges(cache, reply), tapped);
    expect(answered.entriesByDay[TODAY]).toBe(tapped.entriesByDay[TODAY]);
    expect(kept(answered.children, tapped.children)).toEqual([true, true]);
  });

  test("the roster follows a child's name, and not the points", () => {
    const { roster } = after({
      children: [child(1, { pointsBalance: 10, doneCount: 1 }), child(2, { name: 'Çağla' })],
    });
    expect(roster[0]).toBe(view.roster[0]);
    expect(roster[1].name).toBe('Çağla');
  });

  test('a deleted task leaves the list, and its past days keep their title', () => {
    const shown = after({ tasks: [task(2, { deletedAt: NOON })] });
    expect(shown.tasks.map(({ title }) => title)).toEqual(['Görev 1', 'Görev 3']);
    expect(titles(shown.entriesByDay[YESTERDAY])).toContain('Görev 2');
  });

  test("a deleted child is listed apart, and none of the child's rows show", () => {
    const deleted = child(2, { deletedAt: NOON });
    const shown = after({ children: [deleted] });
    expect(shown).toMatchObject({ children: [child(1)], deletedChildren: [deleted], notes: [] });
    expect(shown.roster).toEqual([view.roster[0]]);
    expect(titles(shown.entriesByDay[YESTERDAY])).toEqual(['Görev 2', 'Görev 1']);
  });
});
