import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyMark, MARK_STATUSES, tapIdOf, wallClockAt } from '../../src';
import { forAll, instanceWith, MONDAY, TUESDAY, WEDNESDAY } from '../samples';

const dayOf = (instant) => wallClockAt(instant, 180).day;
const tap =
  (status) =>
  (time, day = MONDAY) => ({ status, at: new Date(`${day}T${time}+03:00`).toISOString() });
const [done, undo, claim, handBack, skip] = [
  'done',
  'pending',
  'claimed',
  'returned',
  'skipped',
].map(tap);
const byPartner = (mark) => ({ ...mark, parentId: 'partner' });
/** An undo as the app sends it, naming the taps that its phone showed. */
const undoOf = (time, ...shown) => ({
  ...undo(time),
  undoes: shown.map(({ at, parentId = 'founder' }) => tapIdOf(at, parentId)),
});

/** Delivers marks for Monday's 10-point task in the order given, and keeps the child's balance. */
function deliver(marks, { today = MONDAY, spent = 0, instance: start } = {}) {
  let instance = start ?? instanceWith({ status: today === MONDAY ? 'pending' : 'missed' });
  const balance = () => instance.pointsAwarded - spent;
  const refusals = [];
  for (const { parentId = 'founder', ...mark } of marks) {
    const context = { today, balance: balance(), parentId, dayOf };
    const outcome = applyMark(Object.freeze(instance), mark, context);
    if ('refusal' in outcome) refusals.push(outcome.refusal);
    else instance = outcome.instance;
  }
  return { ...instance, balance: balance(), refusals };
}
const onTuesday = (...marks) => deliver(marks, { today: TUESDAY });

describe('done', () => {
  test('credits the points, and records who tapped and when', () => {
    const paid = { status: 'done', balance: 10, doneBy: 'founder', doneAt: done('19:00').at };
    expect(deliver([done('19:00')])).toMatchObject(paid);
  });

  test('pays a past day in full, for its own date', () => {
    const result = onTuesday(done('08:00', TUESDAY));
    expect(result).toMatchObject({ status: 'done', balance: 10, date: MONDAY });
  });

  test.each(['19:00', '19:05'])('counts once when the other parent ticks at %s', (time) => {
    const result = deliver([done('19:00'), { ...done(time), parentId: 'partner' }]);
    expect(result).toMatchObject({ balance: 10, doneBy: 'founder', doneAt: done('19:00').at });
  });

  test('overwrites a claim and a hand-back that were tapped after it', () => {
    expect(deliver([claim('19:00'), done('08:00')]).status).toBe('done');
    expect(deliver([claim('19:00'), handBack('20:00'), done('08:00')]).status).toBe('done');
  });
});

describe('undo', () => {
  test('takes back the points and opens the task again', () => {
    const open = { status: 'pending', balance: 0, doneBy: null, doneAt: null, refusals: [] };
    expect(deliver([done('19:00'), undo('19:01')])).toMatchObject(open);
  });

  test('is judged by its tap, however late it arrives', () => {
    const result = onTuesday(done('00:30'), undo('23:59:59.999'));
    expect(result).toMatchObject({ status: 'missed', balance: 0, refusals: [] });
  });

  test("closes at the family's midnight, and a second done does not reopen it", () => {
    const kept = { status: 'done', balance: 10, refusals: ['undo_closed'] };
    expect(onTuesday(done('23:59'), undo('00:00', TUESDAY))).toMatchObject(kept);
    const again = [done('19:00'), done('08:00', TUESDAY), undo('08:01', TUESDAY)];
    expect(onTuesday(...again)).toMatchObject(kept);
  });

  test('of a past day works on the day of its tick, and no longer', () => {
    const tick = done('08:00', TUESDAY);
    expect(onTuesday(tick, undo('22:00', TUESDAY))).toMatchObject({ status: 'missed', balance: 0 });
    const next = deliver([tick, undo('07:00', WEDNESDAY)], { today: WEDNESDAY });
    expect(next).toMatchObject({ balance: 10, refusals: ['undo_closed'] });
  });

  test.each([1, 10])('is refused once %i of the points are spent, and mints none', (spent) => {
    const result = deliver([undo('19:05'), done('19:06')], {
      instance: deliver([done('19:00')]),
      spent,
    });
    expect(result).toMatchObject({ balance: 10 - spent, refusals: ['points_spent'] });
  });

  test('of a confirmed claim leaves the task open, not claimed', () => {
    expect(deliver([claim('18:00'), done('19:00'), undo('19:01')]).status).toBe('pending');
  });

  test('excuses a claim that was still standing at midnight, as a hand-back does', () => {
    const slip = [done('07:30', TUESDAY), undo('07:32', TUESDAY)];
    const isExcused = (...marks) => onTuesday(...marks).excused;
    expect(isExcused(claim('18:00'), ...slip)).toBe(true);
    expect(isExcused(claim('18:00'), slip[0], handBack('07:31', TUESDAY), slip[1])).toBe(true);
    expect(isExcused(...slip)).toBe(false);
    const handedBackInTime = { ...deliver([claim('18:00'), handBack('19:00')]), status: 'missed' };
    expect(deliver(slip, { today: TUESDAY, instance: handedBackInTime }).excused).toBe(false);
    expect(isExcused(claim('18:00'), done('19:00'), undo('19:01'))).toBe(false);
  });

  test('from a phone that was offline spares a claim that the child made afterwards', () => {
    const slip = [done('08:00'), undo('08:01')];
    const waiting = { status: 'claimed', balance: 0 };
    expect(onTuesday(claim('19:00'), ...slip)).toMatchObject(waiting);
    expect(onTuesday(slip[0], claim('19:00'), slip[1])).toMatchObject(waiting);
    expect(deliver([claim('19:00'), handBack('19:30'), ...slip]).status).toBe('pending');
  });
});

describe('an undo that names its taps', () => {
  const [own, theirs] = [done('19:01'), byPartner(done('19:00'))];
  const slip = [own, undoOf('19:02', own)];

  test.each([0, 1, 2])("spares the other parent's tick, which arrives as number %i", (place) => {
    const paid = {
      status: 'done',
      balance: 10,
      doneBy: 'partner',
      doneAt: theirs.at,
      refusals: [],
    };
    expect(deliver(slip.toSpliced(place, 0, theirs))).toMatchObject(paid);
  });

  test.each([0, 1, 2])('spares a claim and a set-aside, which arrive as number %i', (place) => {
    expect(deliver(slip.toSpliced(place, 0, claim('18:00'))).status).toBe('claimed');
    expect(deliver(slip.toSpliced(place, 0, byPartner(skip('18:00')))).skipped).toBe(true);
  });

  test('takes back both ticks where it has seen both, and neither comes back when sent again', () => {
    const result = deliver([theirs, own, undoOf('19:02', theirs, own), theirs, own]);
    expect(result).toMatchObject({ status: 'pending', balance: 0 });
  });

  test('needs no points where another tick stands', () => {
    const result = deliver([slip[1]], { instance: deliver([own, theirs]), spent: 10 });
    expect(result).toMatchObject({ status: 'done', refusals: [] });
  });

  test('ends the same in any order, however often each tap is sent', () => {
    const taps = ['19:00', '19:10', '19:20', '19:30'].map((time, index) => {
      const mark = index < 2 ? done(time) : skip(time);
      return index % 2 ? byPartner(mark) : mark;
    });
    const arrivals = fc.subarray(taps).chain((undone) => {
      const sent = [...taps, ...undone.map((mark) => undoOf('20:00', mark))];
      return fc.tuple(
        fc.constant(undone),
        fc.shuffledSubarray([...sent, ...sent], { minLength: 2 * sent.length }),
      );
    });
    forAll(arrivals, ([undone, marks]) => {
      const stands = (status) =>
        taps.some((mark) => mark.status === status && !undone.includes(mark));
      const skipped = stands('skipped') && !stands('done');
      expect(deliver(marks)).toMatchObject({ balance: stands('done') ? 10 : 0, skipped });
    });
  });

  test('leaves a record that stays small, and a single tick leaves none', () => {
    expect(deliver([own]).taps).toBeNull();
    const ticks = Array.from({ length: 50 }, (_, minute) => done(`10:${10 + minute}`));
    expect(deliver(ticks).taps.ticks).toHaveLength(10);
    expect(
      deliver(ticks.flatMap((tick) => [tick, undoOf('12:00', tick)])).taps.takenBack,
    ).toHaveLength(20);
  });
});

describe('an undo without names, sent once or twice', () => {
  const theirs = byPartner(done('19:00'));
  const tickArriving = (time) => ({ ...done('19:01'), arrivedAt: done(time).at });
  const balanceAfter = (...marks) => deliver([...marks, undo('19:02'), undo('19:02')]).balance;

  test("means only the parent's own tick while that was still on its way", () => {
    expect(balanceAfter(theirs, tickArriving('21:00'))).toBe(10);
    expect(balanceAfter(theirs, tickArriving('19:01'))).toBe(0);
  });

  test("means only the parent's set-aside, whenever the other's tick arrives", () => {
    expect(balanceAfter(theirs, skip('19:01'))).toBe(10);
    expect(deliver([skip('19:01'), undo('19:02'), theirs]).balance).toBe(10);
  });
});

describe('a set-aside', () => {
  test('keeps the status, and is taken back by an undo', () => {
    expect(deliver([skip('18:00')])).toMatchObject({ status: 'pending', skipped: true });
    expect(onTuesday(skip('08:00', TUESDAY))).toMatchObject({ status: 'missed', skipped: true });
    expect(deliver([skip('18:00'), undo('18:01'), skip('18:00')]).skipped).toBe(false);
  });

  test.each([
    ['done', done('17:00')],
    ['done', done('19:00')],
    ['claimed', claim('17:00')],
    ['claimed', claim('19:00')],
  ])('never takes away what is %s (%j), and nor does bringing it back', (status, mark) => {
    const aside = byPartner(skip('18:00'));
    for (const place of [0, 1, 2]) {
      expect(deliver([aside].toSpliced(place, 0, mark))).toMatchObject({ status, skipped: false });
      expect(deliver([aside, undoOf('20:00', aside)].toSpliced(place, 0, mark)).status).toBe(
        status,
      );
    }
  });
});

test('a one-off is claimed on any later day, and is never missed or set aside', () => {
  const later = (...marks) =>
    deliver(marks, { today: WEDNESDAY, instance: instanceWith({ once: true }) });
  const claimed = claim('19:00', WEDNESDAY);
  expect(later(claimed).status).toBe('claimed');
  expect(later(claimed, handBack('19:01', WEDNESDAY)).status).toBe('pending');
  expect(later(done('19:00', WEDNESDAY), undo('19:01', WEDNESDAY)).status).toBe('pending');
  expect(later(skip('19:00', WEDNESDAY)).skipped).toBe(false);
});

describe('a claim', () => {
  test('made at 23:50 waits without points, and is paid once at 07:30', () => {
    expect(onTuesday(claim('23:50'))).toMatchObject({ status: 'claimed', balance: 0 });
    const result = onTuesday(claim('23:50'), done('07:30', TUESDAY), claim('23:50'));
    expect(result).toMatchObject({ status: 'done', balance: 10, date: MONDAY });
  });

  test("is made only on the task's own day, or in the small hours after it", () => {
    expect(onTuesday(claim('03:59', TUESDAY)).status).toBe('claimed');
    const result = onTuesday(claim('04:00', TUESDAY));
    expect(result).toMatchObject({ status: 'missed', refusals: ['not_scheduled'] });
    const underDone = onTuesday(done('08:00'), claim('04:00', TUESDAY), undo('08:01'));
    expect(underDone).toMatchObject({ status: 'missed', refusals: [] });
  });

  test('never overwrites done', () => {
    const result = deliver([done('08:00'), claim('19:00')]);
    expect(result).toMatchObject({ status: 'done', balance: 10, refusals: [] });
  });

  test('is ignored when it is older than the last hand-back or undo', () => {
    expect(deliver([claim('18:00'), handBack('19:00'), claim('18:00')]).status).toBe('pending');
    expect(deliver([done('18:30'), undo('19:00'), claim('18:00')]).status).toBe('pending');
  });

  test("that arrives after the next day's undo or hand-back is excused, as if it came on time", () => {
    for (const answer of [
      [handBack('08:00', TUESDAY)],
      [done('08:00', TUESDAY), undo('08:01', TUESDAY)],
    ]) {
      expect(onTuesday(...answer, claim('18:00'))).toMatchObject({
        status: 'missed',
        excused: true,
      });
    }
  });

  test('can be made again after a hand-back or an undo', () => {
    expect(deliver([claim('18:00'), handBack('19:00'), claim('19:10')]).status).toBe('claimed');
    expect(deliver([done('18:30'), undo('19:00'), claim('19:10')]).status).toBe('claimed');
  });
});

describe('a hand-back', () => {
  test('opens the task again while its day runs', () => {
    const result = deliver([claim('18:00'), handBack('19:00')]);
    expect(result).toMatchObject({ status: 'pending', excused: false, balance: 0 });
  });

  test('excuses the task once its day has ended', () => {
    const result = onTuesday(claim('18:00'), handBack('07:30', TUESDAY));
    expect(result).toMatchObject({ status: 'missed', excused: true });
  });

  test('keeps an excuse that the task already had', () => {
    const instance = instanceWith({ excused: true });
    expect(deliver([claim('18:00'), handBack('19:00')], { instance }).excused).toBe(true);
  });

  test('never touches done, nor a newer claim', () => {
    const result = deliver([claim('18:00'), done('18:30'), handBack('19:00')]);
    expect(result).toMatchObject({ status: 'done', balance: 10 });
    expect(deliver([claim('19:10'), claim('18:00'), handBack('19:00')]).status).toBe('claimed');
  });
});

describe('marks in any order of arrival', () => {
  /** Taps in the order in which they were made, and as they arrive: shuffled, some of them twice. */
  function tapsAndArrivals(statuses, hoursApart) {
    const start = Date.parse(done('00:30').at);
    const markOf = (status, index) => ({
      status,
      at: new Date(start + index * hoursApart * 3_600_000).toISOString(),
    });
    return fc
      .array(fc.tuple(fc.constantFrom(...statuses), fc.boolean()), { minLength: 1, maxLength: 8 })
      .chain((plan) => {
        const taps = plan.map(([status], index) => markOf(status, index));
        const sent = [...taps, ...taps.filter((_, index) => plan[index][1])];
        return fc.tuple(fc.constant(taps), fc.shuffledSubarray(sent, { minLength: sent.length }));
      });
  }
  const inOneDay = tapsAndArrivals(
    MARK_STATUSES.filter((status) => status !== 'skipped'),
    1,
  );
  const overTwoDays = tapsAndArrivals(MARK_STATUSES, 6);

  test("the later of the parents' taps wins", () => {
    forAll(inOneDay, ([taps, arrivals]) => {
      const last = taps.findLast(({ status }) => status === 'done' || status === 'pending');
      expect(deliver(arrivals).balance).toBe(last?.status === 'done' ? 10 : 0);
    });
  });

  test('claims and hand-backs end as they were tapped', () => {
    forAll(tapsAndArrivals(['claimed', 'returned'], 1), ([taps, arrivals]) => {
      const status = taps.at(-1).status === 'claimed' ? 'claimed' : 'pending';
      expect(deliver(arrivals).status).toBe(status);
    });
  });

  test('the child keeps a claim that no later tap answered', () => {
    const endingClaimed = inOneDay.filter(
      ([taps]) => taps.at(-1).status === 'claimed' && deliver(taps).status === 'claimed',
    );
    forAll(endingClaimed, ([, arrivals]) => {
      expect(onTuesday(...arrivals).status).toBe('claimed');
    });
  });

  test('a task holds its full points while it is done, and none otherwise', () => {
    forAll(overTwoDays, ([, arrivals]) => {
      const { status, balance, doneAt } = onTuesday(...arrivals);
      expect(balance).toBe(status === 'done' ? 10 : 0);
      expect(doneAt !== null).toBe(status === 'done');
    });
  });

  test('a mark that is sent twice counts once', () => {
    forAll(overTwoDays, ([, arrivals]) => {
      const twice = arrivals.flatMap((mark) => [mark, mark]);
      const { refusals, ...once } = onTuesday(...arrivals);
      expect(onTuesday(...twice)).toMatchObject(once);
    });
  });

  test('a whole queue that is sent again changes neither status nor points', () => {
    forAll(overTwoDays, ([, arrivals]) => {
      const { status, balance, refusals } = onTuesday(...arrivals);
      // A refused mark leaves the queue.
      fc.pre(refusals.length === 0);
      expect(onTuesday(...arrivals, ...arrivals)).toMatchObject({ status, balance });
    });
  });
});
