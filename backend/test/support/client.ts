import { randomUUID } from 'node:crypto';
import { EVERY_DAY, instanceIdOf } from '@aile-panosu/core';

export const TEST_PASSWORD = 'çok gizli şifre';

/**
 * `send` gives `{ status, ok, data, error }` whatever the answer.
 * `get`, `post`, `put` and `delete` give the reply's data, and throw on a refusal.
 */
export function clientOf(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }

  const dataOf = (method: string) => async (path: string, body?: unknown) => {
    const { ok, data, error, status } = await send(method, path, body);
    if (ok) return data;
    const { code, fields } = error;
    const message = `${method} ${path}: ${code} ${JSON.stringify(fields ?? {})}`;
    throw Object.assign(new Error(message), { status, code, fields });
  };

  return {
    url,
    token,
    send,
    get: dataOf('GET'),
    post: dataOf('POST'),
    put: dataOf('PUT'),
    delete: dataOf('DELETE'),
  };
}

/** A client for a new account that has no family yet. */
export async function signUpParent(url: string, email = `${randomUUID()}@example.com`) {
  const credentials = { email, password: TEST_PASSWORD };
  const { token, parent } = await clientOf(url).post('/auth/signup', credentials);
  return { ...clientOf(url, token), credentials, userId: parent.userId };
}

/** A client for the founder of a new family, with `family` on it. */
export async function signUpFounder(url: string, founding = {}) {
  const parent = await signUpParent(url);
  const { family } = await parent.post('/families', { name: 'Yılmaz', ...founding });
  return { ...parent, family };
}

export async function signUpPartner({ url, family }, joining = {}) {
  const parent = await signUpParent(url);
  await parent.post('/families/join', { code: family.inviteCode, ...joining });
  return { ...parent, family };
}

/** A valid body for each collection, but for the id of the child or goal that a row belongs to. */
export const DRAFTS = {
  children: { name: 'Elif', birthDate: '2019-05-04', color: '#8B78D8', icon: 'star' },
  tasks: {
    title: 'Dişlerini fırçala',
    area: 'selfcare',
    points: 10,
    slot: 'morning',
    weekdays: EVERY_DAY,
    active: true,
  },
  rewards: { title: 'Parkta piknik', cost: 15, icon: '🧺', archived: false },
  bonuses: { points: 5, reason: 'Kardeşine yardım ettin' },
  'rest-days': { from: '2027-01-01', to: '2027-01-02' },
  notes: { type: 'observation', date: '2027-01-04T09:00:00.000Z', text: 'Not', remind: false },
  goals: { title: 'Bisiklete bin', period: 'monthly', endDate: '2027-01-31' },
  'goal-steps': { title: 'Dengede dur', done: false, order: 0 },
};

/** Creates a row from its draft and the given fields, and returns it as the server sent it. */
export async function addRow(parent, collection: keyof typeof DRAFTS, fields = {}) {
  const id = randomUUID();
  const { rows } = await parent.put(`/${collection}/${id}`, { ...DRAFTS[collection], ...fields });
  return Object.values(rows)
    .flat()
    .find((row) => row.id === id);
}

/** Sends a mark, tapped now unless `at` says otherwise, and returns the change set. */
export function sendMark(parent, taskId, date, status = 'done', at = new Date().toISOString()) {
  return parent.put(`/instances/${instanceIdOf(taskId, date)}`, { taskId, date, status, at });
}

/** All pages of a first sync, as one list for each kind of row. */
export async function syncAll(parent) {
  const rows = {};
  for (let page = { cursor: 0, more: true }; page.more;) {
    page = await parent.get(`/sync?since=${page.cursor}&initial=true`);
    for (const [kind, list] of Object.entries(page.rows)) (rows[kind] ??= []).push(...list);
  }
  return rows;
}

/** Every line of a child's balance, newest first. */
export async function allLinesOf(parent, childId) {
  const lines = [];
  for (let after = ''; after !== null;) {
    const page = await parent.get(`/children/${childId}/points?after=${after}`);
    lines.push(...page.lines);
    after = page.next;
  }
  return lines;
}
