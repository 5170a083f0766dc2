import { randomUUID } from 'node:crypto';
import { instanceIdOf } from '@aile-panosu/core';
import { MON, setUpHousehold } from './household';
import { TEST_PASSWORD } from './testServer';

/** A household with a row of every kind. */
export async function setUpFullHousehold(server) {
  const home = await setUpHousehold(server);
  await home.founder.put('/me', { notesConsent: true });
  const task = await home.earn(100);
  const goal = await home.add('goals');
  return {
    ...home,
    task,
    goal,
    step: await home.add('goal-steps', { goalId: goal.id }),
    reward: await home.add('rewards', { childIds: [home.child.id] }),
    redemption: await home.request(5),
    approved: await home.request(5, { approve: true }),
    bonus: await home.add('bonuses', { at: new Date().toISOString() }),
    note: await home.add('notes'),
    rest: await home.add('rest-days'),
  };
}

const put = (collection, row) => [`/${collection}/${row.id}`, row];
const remove = (collection, row) => [`/${collection}/${row.id}`];

/** For each route that names a family's rows: a valid path and body, given the household. */
export const CALLS_ON_ROWS = {
  'PUT /families/:id': ({ founder }) => put('families', founder.family),
  'POST /parents/:id/confirm': ({ partner }) => [`/parents/${partner.userId}/confirm`],
  'DELETE /parents/:id': ({ partner }) => [
    `/parents/${partner.userId}`,
    { password: TEST_PASSWORD },
  ],
  'PUT /children/:id': ({ child }) => put('children', child),
  'DELETE /children/:id': ({ child }) => remove('children', child),
  'POST /children/:id/restore': ({ child }) => [`/children/${child.id}/restore`],
  'GET /children/:id/streaks': ({ child }) => [`/children/${child.id}/streaks`],
  'PUT /tasks': ({ task }) => ['/tasks', { tasks: [task] }],
  'PUT /tasks/:id': ({ task }) => put('tasks', task),
  'DELETE /tasks/:id': ({ task }) => remove('tasks', task),
  'GET /instances': ({ child }) => [`/instances?childId=${child.id}&from=${MON}&to=${MON}`],
  'PUT /instances/:id': ({ task }) => [
    `/instances/${instanceIdOf(task.id, MON)}`,
    { taskId: task.id, date: MON, status: 'done', at: new Date().toISOString() },
  ],
  'PUT /rewards/:id': ({ reward }) => put('rewards', reward),
  'POST /redemptions': ({ redemption }) => ['/redemptions', { ...redemption, id: randomUUID() }],
  'POST /redemptions/:id/approve': ({ redemption }) => [`/redemptions/${redemption.id}/approve`],
  'POST /redemptions/:id/decline': ({ redemption }) => [`/redemptions/${redemption.id}/decline`],
  'POST /redemptions/:id/withdraw': ({ redemption }) => [
    `/redemptions/${redemption.id}/withdraw`,
    { inTransit: false },
  ],
  'POST /redemptions/:id/given': ({ approved }) => [`/redemptions/${approved.id}/given`],
  'POST /redemptions/:id/refund': ({ approved }) => [`/redemptions/${approved.id}/refund`],
  'PUT /bonuses/:id': ({ bonus }) =>
    put('bonuses', { ...bonus, id: randomUUID(), at: new Date().toISOString() }),
  'DELETE /bonuses/:id': ({ bonus }) => [`/bonuses/${bonus.id}`, { at: bonus.at }],
  'GET /children/:id/points': ({ child }) => [`/children/${child.id}/points`],
  'PUT /rest-days/:id': ({ rest }) => put('rest-days', rest),
  'DELETE /rest-days/:id': ({ rest }) => remove('rest-days', rest),
  'PUT /notes/:id': ({ note }) => put('notes', note),
  'DELETE /notes/:id': ({ note }) => remove('notes', note),
  'PUT /goals': ({ goal, step }) => [
    '/goals',
    { ...goal, steps: [step], removedStepIds: [], edited: [] },
  ],
  'PUT /goals/:id': ({ goal }) => put('goals', goal),
  'DELETE /goals/:id': ({ goal }) => remove('goals', goal),
  'PUT /goal-steps/:id': ({ step }) => put('goal-steps', step),
  'DELETE /goal-steps/:id': ({ step }) => remove('goal-steps', step),
};

/** The same for routes that act on whoever is signed in. */
export const CALLS_ON_SELF = {
  'GET /sync': () => ['/sync?since=0'],
  'POST /instances/ensure': () => ['/instances/ensure'],
  'GET /absence': () => ['/absence'],
  'POST /absence/answer': () => ['/absence/answer', { to: '2027-01-01' }],
  'POST /families': () => ['/families', { name: 'Kaya', displayName: 'Can', timeZone: 'UTC' }],
  'POST /families/join': ({ founder }) => ['/families/join', { code: founder.family.inviteCode }],
  'POST /families/code/regenerate': () => ['/families/code/regenerate'],
  'GET /me': () => ['/me'],
  'PUT /me': () => ['/me', { displayName: 'Can', childModePinHash: 'a:b', notesConsent: false }],
  'GET /me/note-counts': () => ['/me/note-counts'],
  'GET /me/export': () => ['/me/export'],
  'POST /me/password/check': () => ['/me/password/check', { password: TEST_PASSWORD }],
  'POST /me/password': () => [
    '/me/password',
    { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  ],
  'DELETE /me': ({ founder }) => ['/me', { ...founder.credentials, eraseAccount: true }],
  'POST /auth/logout': () => ['/auth/logout'],
};

export const PUBLIC_CALLS = {
  'GET /health': () => ['/health'],
  'GET /about': () => ['/about'],
  'POST /auth/signup': () => [
    '/auth/signup',
    { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD },
  ],
  'POST /auth/login': ({ founder }) => ['/auth/login', founder.credentials],
  'POST /auth/recover': ({ founder }) => ['/auth/recover', { ...founder.credentials, code: 'AB' }],
};

export const methodOf = (route) => route.split(' ')[0];
