import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addRow, DRAFTS, familyWithPhone, MONDAY, sendMark, setUpWorld } from './support/world';

setUpWorld();

/** With pushes held back, only the reply can have put a change on the screen. */
async function familyWithoutPushes() {
  const family = await familyWithPhone();
  family.phone.wire.heldPushes = [];
  return family;
}

test.each([
  ['tasks', (app, id, draft) => app.saveTasks([{ ...draft, id }]), 'removeTask', DRAFTS.tasks],
  [
    'restDays',
    (app, id, draft) => app.saveRestDay(id, draft),
    'removeRestDay',
    DRAFTS['rest-days'],
  ],
  ['notes', (app, id, draft) => app.saveNote(id, draft), 'removeNote', DRAFTS.notes],
  ['goals', (app, id, draft) => app.saveGoal(id, draft), 'removeGoal', DRAFTS.goals],
  [
    'goalSteps',
    (app, id, draft) => app.saveGoalStep(id, draft),
    'removeGoalStep',
    DRAFTS['goal-steps'],
  ],
])('%s show once saved, and go once removed', async (list, save, remove, draft) => {
  const { phone, founder, child } = await familyWithoutPushes();
  await phone.app.updateOwnParent({ notesConsent: true });
  const goal = await addRow(founder, 'goals', { childId: child.id });
  const id = randomUUID();
  const shown = () => phone.view()[list].find((row) => row.id === id);
  await save(phone.app, id, { ...draft, childId: child.id, goalId: goal.id });
  expect(shown()).toMatchObject(draft);
  await phone.app[remove](id);
  expect(shown()).toBeUndefined();
});

test('tasks saved together keep their order on the Board', async () => {
  const { phone, child } = await familyWithoutPushes();
  const titles = ['Yüzünü yıka', 'Giyin', 'Saçını tara', 'Çantanı al'];
  await phone.app.saveTasks(
    titles.map((title) => ({ ...DRAFTS.tasks, id: randomUUID(), childId: child.id, title })),
  );
  expect(
    phone
      .view()
      .entriesByDay[MONDAY].slice(2)
      .map(({ task }) => task.title),
  ).toEqual(titles);
});

test("a deleted child's claim goes at once, and comes back with the child", async () => {
  const { phone, founder, child, teeth } = await familyWithoutPushes();
  await sendMark(founder, teeth.id, MONDAY, 'claimed');
  await phone.app.saveChild(child.id, { ...DRAFTS.children, name: 'Elif Su' });
  await phone.app.removeChild(child.id, false);
  expect(phone.view()).toMatchObject({
    children: [],
    tasks: [],
    deletedChildren: [{ name: 'Elif Su' }],
  });
  expect(phone.statusOf(teeth)).toBeUndefined();
  await phone.app.restoreChild(child.id);
  expect(phone.statusOf(teeth)).toBe('claimed');
});

test('a renewed invitation code shows at once', async () => {
  const { phone, founder } = await familyWithoutPushes();
  await phone.app.renewInviteCode();
  expect(phone.view().families[0].inviteCode).not.toBe(founder.family.inviteCode);
});

test('the parent who decides second can see what the other decided', async () => {
  const { phone, partner, child, teeth } = await familyWithoutPushes();
  const reward = await addRow(partner, 'rewards', { cost: 10 });
  const id = randomUUID();
  phone.mark(teeth);
  await phone.app.requestReward({ id, rewardId: reward.id, childId: child.id });
  await partner.post(`/redemptions/${id}/decline`);
  await expect(phone.app.decideRequest(id, 'approve')).rejects.toMatchObject({
    code: 'already_decided',
  });
  expect(phone.view().redemptions).toMatchObject([
    { status: 'declined', decidedBy: partner.userId },
  ]);
  expect(phone.balance()).toBe(10);
});

test('a refusal names its field', async () => {
  const { phone } = await familyWithPhone();
  await expect(
    phone.app.saveReward(randomUUID(), { ...DRAFTS.rewards, cost: 0 }),
  ).rejects.toMatchObject({ code: 'validation', fields: { cost: expect.any(String) } });
});

test('without a network, what needs the server fails at once', async () => {
  const { phone, child } = await familyWithPhone();
  await phone.setNetwork(false);
  const outcomes = await Promise.allSettled([
    phone.app.saveChild(child.id, DRAFTS.children),
    phone.app.requestReward({ id: randomUUID(), rewardId: randomUUID(), childId: child.id }),
    phone.app.createFamily('Kaya', ''),
    phone.app.joinFamily('FAMILY-ABCD2345', ''),
  ]);
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual(Array(4).fill('offline'));
  expect(phone.isOnline()).toBe(false);
});
