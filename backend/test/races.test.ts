import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { MON, serveThisFile, setClock, setUpHousehold, WED } from './support/household';
import { sendMark, signUpFounder, signUpParent, syncAll } from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpHousehold(server)));

/** Has everyone act at once. Gives `ok` or the refusal's code for each, sorted. */
async function race(act, parents = [home.founder, home.partner]) {
  const results = await Promise.allSettled(parents.map(act));
  return results.map(({ reason }) => (reason ? reason.code : 'ok')).sort();
}

describe('at the same moment', { repeats: 2 }, () => {
  test('two ticks of one task pay once', async () => {
    const task = await home.add('tasks');
    expect(await race((parent) => sendMark(parent, task.id, MON))).toEqual(['ok', 'ok']);
    expect(await home.readChild()).toMatchObject({ pointsBalance: 10, doneCount: 1 });
    expect(await home.badges()).toEqual(['first_task']);
  });

  test('ticks of different tasks all pay, each under its own change number', async () => {
    const tasks = await Promise.all(Array.from({ length: 12 }, () => home.add('tasks')));
    const replies = await Promise.all(tasks.map((task) => home.mark(task, MON)));
    expect(new Set(replies.map(({ cursor }) => cursor)).size).toBe(12);
    expect(await home.balance()).toBe(120);
  });

  test('two requests cannot spend the same points', async () => {
    await home.earn(20);
    const request = { rewardId: (await home.add('rewards')).id, childId: home.child.id };
    const ask = (parent) => parent.post('/redemptions', { ...request, id: randomUUID() });
    expect(await race(ask)).toEqual(['not_enough_points', 'ok']);
    expect(await home.balance()).toBe(5);
  });

  test.each(['approve', 'decline'])(
    'a decline and the other parent’s %s: one wins',
    async (verb) => {
      await home.earn(20);
      const { id } = await home.request(15);
      const decide = (parent, index) =>
        parent.post(`/redemptions/${id}/${index ? verb : 'decline'}`);
      expect(await race(decide)).toEqual(['already_decided', 'ok']);
      const [{ status }] = await home.list('redemptions');
      expect(await home.balance()).toBe(status === 'approved' ? 5 : 20);
    },
  );

  test('two phones open the new days once', async () => {
    await home.add('tasks');
    setClock(WED);
    expect(await race((parent) => parent.post('/instances/ensure'))).toEqual(['ok', 'ok']);
    expect(await home.statuses(MON, WED)).toEqual(['missed', 'missed', 'pending']);
  });

  test('two joiners get one seat', async () => {
    const founder = await signUpFounder(server.url);
    const joiners = [await signUpParent(server.url), await signUpParent(server.url)];
    const join = (parent) => parent.post('/families/join', { code: founder.family.inviteCode });
    expect(await race(join, joiners)).toEqual(['full', 'ok']);
    expect((await syncAll(founder)).parents).toHaveLength(2);
  });

  test('one account founds one family', async () => {
    const parent = await signUpParent(server.url);
    const found = () => parent.post('/families', { name: 'Kaya' });
    expect(await race(found)).toEqual(['already_member', 'ok']);
  });

  test('one address makes one account', async () => {
    const email = `${randomUUID()}@example.com`;
    expect(await race(() => signUpParent(server.url, email))).toEqual(['email_taken', 'ok']);
  });
});
