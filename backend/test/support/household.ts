import { randomUUID } from 'node:crypto';
import { daysIn } from '@aile-panosu/core';
import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';
import {
  addRow,
  sendMark,
  signUpFounder,
  signUpPartner,
  startTestServer,
  syncAll,
} from './testServer';

export const [MON, TUE, WED, THU, FRI, SAT, SUN] = daysIn({ from: '2027-01-04', to: '2027-01-10' });

/** The instant at which clocks in Istanbul show this. */
export const istanbul = (day, time) => new Date(`${day}T${time}:00+03:00`).toISOString();

export const setClock = (day, time = '08:00') => vi.setSystemTime(istanbul(day, time));

/** One server for the file. Each test starts on Monday at 08:00, with the clock standing still. */
export function serveThisFile(overrides = {}, options = {}) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides, options)));
  beforeEach(() => void setClock(MON));
  afterAll(() => server.close());
  return server;
}

export const expectRefusal = (call, code, fields?) =>
  expect(call).rejects.toMatchObject({ code, ...(fields && { fields }) });

/** Two parents and a child, with short ways to act on that child as the founder. */
export async function setUpHousehold({ url }) {
  const founder = await signUpFounder(url);
  const partner = await signUpPartner(founder);
  const child = await addRow(founder, 'children');
  const childId = child.id;

  const list = async (kind) => (await syncAll(founder))[kind] ?? [];
  const add = (collection, fields = {}) => addRow(founder, collection, { childId, ...fields });
  const mark = (task, date, status?, at?) => sendMark(founder, task.id, date, status, at);
  const readChild = async () => (await list('children')).find(({ id }) => id === childId);
  const instances = async (from, to = from) =>
    (await founder.get(`/instances?childId=${childId}&from=${from}&to=${to}`)).instances;

  return {
    founder,
    partner,
    child,
    list,
    add,
    mark,
    readChild,
    instances,
    edit: (collection, row, edits) => founder.put(`/${collection}/${row.id}`, { ...row, ...edits }),
    statuses: async (from, to?) => (await instances(from, to)).map(({ status }) => status),
    balance: async () => (await readChild()).pointsBalance,
    streaks: () => founder.get(`/children/${childId}/streaks`),
    badges: async () => (await list('badges')).map(({ badgeKey }) => badgeKey).sort(),
    /** Ticks a new task worth this much, and returns the task. */
    async earn(points) {
      const task = await add('tasks', { points });
      await mark(task, (await founder.post('/instances/ensure')).today);
      return task;
    },
    /** Asks for a new reward of this cost, and returns the request's body. */
    async request(cost, fields = {}) {
      const { id: rewardId } = await add('rewards', { cost });
      const request = { id: randomUUID(), rewardId, childId, ...fields };
      await founder.post('/redemptions', request);
      return request;
    },
    /** Ticks the task on the evening of each day. */
    async tickOn(task, days) {
      for (const day of days) {
        setClock(day, '19:00');
        await mark(task, day);
      }
    },
  };
}
