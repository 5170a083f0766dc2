import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MARK_STATUSES } from '../../src';
import { claim, deliver, done, handBack, onTuesday, skip, undo } from '../markSteps';
import { forAll, instanceWith, MONDAY, TUESDAY, WEDNESDAY } from '../samples';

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
