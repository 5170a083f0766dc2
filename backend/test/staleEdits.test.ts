import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpFullHousehold } from './support/everyRoute';
import { expectRefusal, serveThisFile } from './support/household';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpFullHousehold(server)));

describe('an edit changes only the fields that it names', () => {
  test.each([
    ['families', 'families', { timeZone: 'Europe/Berlin' }, { name: 'Kaya' }],
    ['children', 'children', { note: 'Solak' }, { name: 'Ela' }],
    ['tasks', 'tasks', { active: false }, { points: 3 }],
    ['rewards', 'rewards', { archived: true }, { cost: 1 }],
    ['notes', 'notes', { text: 'Yeni' }, { remind: true }],
    ['goals', 'goals', { title: 'Yüz' }, { endDate: '2027-03-01' }],
    ['goal-steps', 'goalSteps', { title: 'Fren yap' }, { done: true }],
    ['rest-days', 'restDays', { to: '2027-01-03' }, { from: '2026-12-31' }],
  ])('of %s', async (collection, kind, others, own) => {
    const [stale] = await home.list(kind);
    await home.edit(collection, stale, others);
    await home.edit(collection, stale, { ...own, edited: Object.keys(own) });
    expect(await home.list(kind)).toContainEqual(
      expect.objectContaining({ id: stale.id, ...others, ...own }),
    );
  });

  test('of tasks that are saved together', async () => {
    await home.edit('tasks', home.task, { active: false });
    await home.founder.put('/tasks', { tasks: [{ ...home.task, points: 3, edited: ['points'] }] });
    expect(await home.list('tasks')).toMatchObject([{ points: 3, active: false }]);
  });

  test('and is refused where it does not fit the stored ones', async () => {
    const edit = { from: '2027-02-01', to: '2027-02-02', edited: ['from'] };
    await expectRefusal(home.edit('rest-days', home.rest, edit), 'validation', {
      to: 'out_of_range',
    });
  });
});

test('"Şimdi kalıcı sil" spares a child who has been brought back', async () => {
  const path = `/children/${home.child.id}`;
  const purge = () => home.founder.delete(`${path}?purge=true&ifDeleted=true`);
  await home.founder.delete(path);
  await home.partner.post(`${path}/restore`);
  await expectRefusal(purge(), 'not_deleted');
  expect(await home.balance()).toBe(95);
  await home.founder.delete(path);
  await purge();
  expect((await purge()).removed).toEqual([{ kind: 'children', id: home.child.id }]);
});

describe('a goal that is saved with its steps', () => {
  const newSteps = (...titles) => titles.map((title) => ({ id: randomUUID(), title }));
  const save = (fields) => home.founder.put('/goals', { ...home.goal, ...fields });
  const steps = async () =>
    (await home.list('goalSteps'))
      .sort((a, b) => a.order - b.order)
      .map(({ title, done }) => [title, done]);

  test('keeps ticks and unnamed steps, and can be sent twice', async () => {
    await home.edit('goal-steps', home.step, { done: true });
    const [kept, removed] = newSteps('Kask tak', 'Zil çal');
    await save({ steps: [kept, removed] });
    const edit = {
      steps: [{ ...home.step, title: 'Dur' }, ...newSteps('Fren yap')],
      removedStepIds: [removed.id],
    };
    await save(edit);
    await save(edit);
    expect(await steps()).toEqual([
      ['Dur', true],
      ['Kask tak', false],
      ['Fren yap', false],
    ]);
  });

  test('does not pass for saved where the other parent has removed a renamed step', async () => {
    await home.partner.delete(`/goal-steps/${home.step.id}`);
    await expectRefusal(save({ steps: [home.step] }), 'not_found');
  });

  test('gets the status that its steps then give it', async () => {
    await home.edit('goal-steps', home.step, { done: true });
    const [added] = newSteps('Fren yap');
    expect((await save({ steps: [added] })).rows.goals).toMatchObject([{ status: 'open' }]);
    expect((await save({ removedStepIds: [added.id] })).rows.goals).toMatchObject([
      { status: 'achieved' },
    ]);
  });

  test('is stored whole or not at all', async () => {
    const { step: foreign } = await setUpFullHousehold(server);
    const before = await home.founder.get('/sync');
    await expectRefusal(
      save({ id: randomUUID(), steps: [...newSteps('Bir', 'İki'), foreign] }),
      'not_found',
    );
    expect(await home.founder.get('/sync')).toEqual(before);
  });
});
