import { expect, test } from 'vitest';
import { findExistingTask, matchPackageTask } from '../../src';

const ELIF = '0b9f6f0e-5c0a-4a57-9d51-3f1a3c1f0a01';
const CAN = '0b9f6f0e-5c0a-4a57-9d51-3f1a3c1f0a02';
const TEMPLATE = { id: 'make-bed', titleTr: 'Yatağını topla' };

const placeAmong = (...tasks) => matchPackageTask(TEMPLATE, ELIF, tasks);
const taskWith = (fields) => ({
  id: 'own',
  childId: ELIF,
  title: TEMPLATE.titleTr,
  active: true,
  deletedAt: null,
  ...fields,
});

test('every phone names the same task for one child, and another for a sibling', () => {
  expect(placeAmong(taskWith({ childId: CAN }))).toEqual({ id: placeAmong().id });
  expect(matchPackageTask(TEMPLATE, CAN, []).id).not.toBe(placeAmong().id);
});

test('a renamed task and a typed one of the same title both stand for the template', () => {
  const renamed = taskWith({ id: placeAmong().id, title: 'Yorganını düzelt' });
  const typed = taskWith({ title: 'YATAGINI  TOPLA!' });
  expect(placeAmong(renamed).present).toBe(renamed);
  expect(placeAmong(taskWith({ active: false }), typed).present).toBe(typed);
});

test('after each deletion the task gets an id that was never used', () => {
  const deleted = [];
  for (let round = 0; round < 3; round += 1) {
    const { id, present } = placeAmong(...deleted);
    expect(present).toBeUndefined();
    deleted.push(taskWith({ id, deletedAt: '2027-01-11T09:00:00.000Z' }));
  }
  expect(new Set(deleted.map(({ id }) => id)).size).toBe(3);
});

test('the id is the one that the first release gave', () => {
  expect(placeAmong().id).toBe('7787847e-3185-533f-9b9c-c561fc218e46');
});

test('a one-off of the same title keeps no routine out of a package', () => {
  expect(placeAmong(taskWith({ onceFrom: '2027-01-11' })).present).toBeUndefined();
});

test.each([
  ['typed on another keyboard', { title: 'yatagini topla' }, true],
  ['renamed since a package added it', { id: placeAmong().id, title: 'Yorganını düzelt' }, true],
  ['switched off', { active: false }, true],
  ['an open one-off', { onceFrom: '2027-01-11', onceDone: false }, true],
  ['a finished one-off', { onceFrom: '2027-01-11', onceDone: true }, false],
  ['deleted', { deletedAt: '2027-01-11T09:00:00.000Z' }, false],
  ["a sibling's", { childId: CAN }, false],
  ['another', { title: 'Odanı topla' }, false],
])('a task that is %s: %j, the child has it: %s', (_, fields, hasIt) => {
  const task = taskWith(fields);
  expect(findExistingTask(TEMPLATE, ELIF, [task])).toBe(hasIt ? task : undefined);
});
