import { emptyCache, EVERY_DAY, mergeChanges, openInstance } from '../../src';

export const TODAY = '2027-01-11';
export const NOON = `${TODAY}T09:00:00.000Z`;

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const addedAt = (number) => new Date(Date.UTC(2020, 0, 1, 0, number)).toISOString();

export const child = (number, fields = {}) => ({
  id: `child-${number}`,
  name: `Çocuk ${number}`,
  pointsBalance: 0,
  doneCount: 0,
  createdAt: addedAt(number),
  deletedAt: null,
  ...fields,
});

export const task = (number, fields = {}) => ({
  id: uuid(number),
  childId: 'child-1',
  title: `Görev ${number}`,
  area: 'selfcare',
  points: 10,
  slot: 'morning',
  weekdays: [...EVERY_DAY],
  active: true,
  createdAt: addedAt(number),
  deletedAt: null,
  ...fields,
});

export const instance = (ofTask, date = TODAY, fields = {}) => ({
  ...openInstance(ofTask, date, TODAY),
  ...fields,
});

export const DONE = {
  status: 'done',
  pointsAwarded: 10,
  doneBy: 'parent-1',
  doneAt: NOON,
  markedAt: NOON,
};

export const changes = (cursor, rows, fields = {}) => ({
  epoch: 'first',
  since: cursor - 1,
  cursor,
  more: false,
  now: NOON,
  today: TODAY,
  utcOffsetMinutes: 180,
  rows,
  removed: [],
  ...fields,
});

/** A cache at cursor 1. */
export const cacheOf = (rows) => mergeChanges(emptyCache(changes(1, rows)), changes(1, rows));
