import { randomUUID } from 'node:crypto';
import { EVERY_DAY, isToDo, NO_ROWS, SCHOOL_WEEK, shiftDay, stageOf } from '@aile-panosu/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { DRAFTS, jumpTo, settle, syncAll } from './world';

const pick = (list, number) => list[number % list.length];
const balancesOf = ({ children }) => children.map(({ pointsBalance }) => pointsBalance);
const sorted = (rows) =>
  rows.toSorted((a, b) => (a.id ?? a.userId).localeCompare(b.id ?? b.userId));
const inOrder = (rows) =>
  Object.fromEntries(Object.entries(rows).map(([kind, list]) => [kind, sorted(list)]));
export const rowsOf = ({ lists, days }) =>
  inOrder({ ...lists, instances: Object.values(days).flat() });
export const serverRows = async ({ founder }) =>
  inOrder({ ...NO_ROWS, instances: [], ...(await syncAll(founder)) });

/** A call that may be refused, find no network, or wait for a reply that is held back. */
function attempt(call) {
  call.catch((error) => expect(error.name).toBe('RequestError'));
  return settle();
}

/** Taps one of the last few instances on which the screen offers this mark. */
const tap =
  (status, isOffered) =>
  ({ taps, rows }, phone, [which]) => {
    const shown = Object.values(phone.view().entriesByDay).flatMap((day) =>
      day.map((entry) => entry.instance),
    );
    const instance = pick(shown.filter((row) => isOffered(row)).slice(-5), which);
    if (!instance || !phone.app.markInstance(instance, status)) return;
    const wasScheduled = rows.instances.some(({ id }) => id === instance.id);
    taps.push({ ...phone.unsent().at(-1), wasScheduled });
  };

const FAULTY_CALLS = [
  'PUT /instances',
  'PUT /instances',
  'PUT /bonuses',
  'POST /redemptions',
  'GET /sync',
];

const requestIn = (phone, stages, which) =>
  pick(
    phone.view().redemptions.filter((row) => stages.includes(stageOf(row))),
    which,
  );

export const STEPS = {
  tick: tap('done', ({ status, skipped }) => status !== 'done' && !skipped),
  undo: tap('pending', ({ status }) => status === 'done'),
  claim: tap('claimed', ({ status, skipped }) => status === 'pending' && !skipped),
  handBack: tap('returned', ({ status }) => status === 'claimed'),
  setAside: tap('skipped', (row) => isToDo(row) && !row.once),
  bringBack: tap('pending', ({ skipped }) => skipped),

  giveBonus({ taps, children }, phone, [a, b]) {
    const bonus = {
      id: randomUUID(),
      childId: pick(children, a).id,
      points: 1 + (b % 9),
      reason: '',
    };
    if (phone.app.giveBonus(bonus)) taps.push(phone.unsent().at(-1));
  },

  takeBackBonus({ taps }, phone, [a]) {
    const bonus = pick(phone.view().bonuses.slice(-2), a);
    if (bonus && phone.app.takeBackBonus(bonus)) taps.push(phone.unsent().at(-1));
  },

  addOneOff: ({ children, today }, phone, [a, b]) =>
    attempt(
      phone.app.saveTasks([
        {
          ...DRAFTS.tasks,
          id: randomUUID(),
          childId: pick(children, a).id,
          weekdays: [],
          onceFrom: shiftDay(today, b % 2),
        },
      ]),
    ),

  pause: ({ today }, phone, [a, b]) =>
    attempt(
      phone.app.pauseTasks(
        phone.view().tasks.slice(a % 3, 3),
        b % 3 ? shiftDay(today, b % 2) : null,
      ),
    ),

  redeem: ({ children, rewards }, phone, [a, b]) =>
    attempt(
      phone.app.redeemReward({
        childId: pick(children, a).id,
        rewardId: pick(rewards, b).id,
        cost: 15,
      }),
    ),

  withdraw(_, phone, [a]) {
    const request = requestIn(phone, ['requested'], a);
    if (request) phone.app.withdrawRequest(request.id);
  },

  async give(_, phone, [a]) {
    const request = requestIn(phone, ['approved'], a);
    if (request) await attempt(phone.app.markGiven(request.id));
  },

  /** Promise 9. */
  async refund(world, phone, [a]) {
    const request = requestIn(phone, ['approved', 'given'], a);
    if (!request) return;
    phone.wire.mend();
    await attempt(phone.app.postRefund(request.id));
    if (!phone.hasNetwork) return;
    const { redemptions } = await serverRows(world);
    expect(redemptions.find(({ id }) => id === request.id).returnedAs).toBe('refunded');
  },

  request: ({ children, rewards }, phone, [a, b]) =>
    attempt(
      phone.app.requestReward({
        id: randomUUID(),
        childId: pick(children, a).id,
        rewardId: pick(rewards, b).id,
        approve: b % 5 === 0,
      }),
    ),

  async decide(_, phone, [a, b]) {
    const request = requestIn(phone, ['requested'], a);
    if (request)
      await attempt(phone.app.decideRequest(request.id, pick(['approve', 'decline'], b)));
  },

  async editTask(_, phone, [a, b]) {
    const task = pick(phone.view().tasks, a);
    if (!task) return;
    const weekdays = pick([EVERY_DAY, EVERY_DAY, SCHOOL_WEEK, [2, 4, 6]], b);
    const draft = {
      ...task,
      points: 1 + (b % 20),
      active: b % 3 > 0,
      weekdays: task.onceFrom ? [] : weekdays,
    };
    await attempt(
      b % 13 === 1
        ? phone.app.removeTask(task.id)
        : phone.app.saveTasks([{ ...draft, id: task.id }]),
    );
  },

  /** Promise 6. */
  async restDay(world, phone, [a, b]) {
    const childId = pick(world.children, a).id;
    const readStreaks = () => world.founder.get(`/children/${childId}/streaks`);
    const before = await readStreaks();
    const from = shiftDay(world.today, (b % 5) - 3);
    await attempt(
      phone.app.saveRestDay(randomUUID(), { childId, from, to: shiftDay(from, b % 2) }),
    );
    const after = await readStreaks();
    expect(after.current).toBeGreaterThanOrEqual(before.current);
    expect(after.best).toBeGreaterThanOrEqual(before.best);
    expect(balancesOf(await serverRows(world))).toEqual(balancesOf(world.rows));
  },

  /** Promise 1. */
  async midnight(world, _, [a]) {
    world.today = shiftDay(world.today, pick([1, 1, 1, 2], a));
    jumpTo(world.today, '07:30');
    expect(balancesOf(await serverRows(world))).toEqual(balancesOf(world.rows));
    for (const phone of world.phones) {
      const before = balancesOf(phone.view());
      await phone.setInFront(true);
      expect(phone.today()).toBe(world.today);
      if (!phone.hasNetwork) expect(balancesOf(phone.view())).toEqual(before);
    }
  },

  /** Promise 4: a call that the server took reaches it once more, perhaps days later. */
  async repeat(world, phone, [a]) {
    const counted = phone.wire.calls.filter(
      ({ line, wasAccepted }) => wasAccepted && /^PUT \/instances|redemptions|bonuses/.test(line),
    );
    const call = pick(counted, a);
    if (!call) return;
    await phone.owner.send(...call.line.split(' '), call.body);
    const { children, redemptions, bonuses } = world.rows;
    expect(await serverRows(world)).toMatchObject({ children, redemptions, bonuses });
  },

  switchNetwork: (_, phone) => phone.setNetwork(!phone.hasNetwork),
  reconnect: (_, phone) => phone.setNetwork(true),
  crash: (world, phone) => phone.start().then(() => watchScreens(world, phone)),
  loseReply: (_, { wire }, [a]) => wire.loseNextReply(pick(FAULTY_CALLS, a)),
  delayReply: ({ delayed }, { wire }, [a]) =>
    delayed.push(wire.holdNextReply(pick(FAULTY_CALLS, a))),
  delayPushes: ({ delayed }, { wire }) => void (wire.heldPushes = delayed),
  /** The phone gives up on a call that reaches the server later all the same. */
  delayCall: ({ delayed }, { wire }, [a]) =>
    wire.onNext(pick(FAULTY_CALLS, a), (send) => {
      delayed.push(send);
      throw new Error('gave up');
    }),
  async deliverLate({ delayed }, _, numbers) {
    for (const number of numbers) await delayed.splice(number % delayed.length, 1)[0]?.();
  },
};

const WEIGHTS = {
  tick: 10,
  undo: 5,
  claim: 3,
  handBack: 2,
  setAside: 3,
  bringBack: 2,
  giveBonus: 2,
  redeem: 2,
  withdraw: 2,
  give: 2,
  refund: 2,
  request: 3,
  decide: 2,
  editTask: 3,
  midnight: 3,
  repeat: 2,
  switchNetwork: 3,
  reconnect: 2,
  deliverLate: 3,
};

export const anyStep = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name)),
  ),
  phone: fc.nat(1),
  numbers: fc.tuple(fc.nat(999), fc.nat(999)),
});

export function watchScreens({ screens }, phone) {
  screens.push(phone.app.useViewStore.getState().preview);
  phone.app.useViewStore.subscribe(({ preview }) => screens.push(preview));
}
