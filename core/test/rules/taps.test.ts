import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { byPartner, claim, deliver, done, onTuesday, skip, undo, undoOf } from '../markSteps';
import { forAll, TUESDAY } from '../samples';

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
