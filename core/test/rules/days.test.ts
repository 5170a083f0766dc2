import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  ageBandOn,
  ageOn,
  dateToDay,
  daysBetween,
  daysIn,
  firstCachedDay,
  instantAt,
  monthOf,
  shiftDay,
  formatDay,
  slotAt,
  wallClockAt,
  weekdayOf,
  weekOf,
} from '../../src';
import { forAll } from '../samples';

const DAY_MS = 86_400_000;
/** Days since 1970, from 2012 to 2040. UTC has no daylight saving, so it serves as the reference. */
const anyDayNumber = fc.integer({ min: 15_800, max: 25_600 });
const dayNumbered = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

// Santiago and Beirut change their clocks at midnight, and Lord Howe by half an hour.
describe.each([
  ['UTC', 0],
  ['Europe/Istanbul', 180],
  ['Europe/Berlin', 60],
  ['America/Los_Angeles', -480],
  ['America/Santiago', -180],
  ['Asia/Beirut', 120],
  ['Australia/Lord_Howe', 660],
  ['Pacific/Kiritimati', 840],
])('on a device set to %s', (zone, januaryOffset) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  test('the zone is in force', () => {
    expect((Date.UTC(2027, 0, 10) - new Date(2027, 0, 10)) / 60_000).toBe(januaryOffset);
  });

  test('a year has each of its days once, across both clock changes', () => {
    const first = Date.UTC(2028, 0, 1) / DAY_MS;
    const days = Array.from({ length: 366 }, (_, index) => dayNumbered(first + index));
    expect(daysIn({ from: '2028-01-01', to: '2028-12-31' })).toEqual(days);
    expect(days.slice(1).map((day) => shiftDay(day, -1))).toEqual(days.slice(0, -1));
  });

  test('shifting and counting days agree with the calendar', () => {
    forAll(anyDayNumber, fc.integer({ min: -400, max: 400 }), (number, days) => {
      const [from, to] = [number, number + days].map(dayNumbered);
      expect(shiftDay(from, days)).toBe(to);
      expect(daysBetween(from, to)).toBe(days);
    });
  });

  test('a week runs from Monday, which is 1, to Sunday', () => {
    forAll(anyDayNumber, (number) => {
      const weekday = new Date(number * DAY_MS).getUTCDay() || 7;
      const [from, to] = [number - weekday + 1, number - weekday + 7].map(dayNumbered);
      expect(weekdayOf(dayNumbered(number))).toBe(weekday);
      expect(weekOf(dayNumbered(number))).toEqual({ from, to });
    });
  });

  test('a month runs to its last day', () => {
    expect(monthOf('2027-02-01')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
    expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
    expect(monthOf('2027-10-31')).toEqual({ from: '2027-10-01', to: '2027-10-31' });
  });

  test('a picked date keeps its day, and is shown as that day', () => {
    expect(dateToDay(new Date(2027, 0, 10, 0, 0))).toBe('2027-01-10');
    expect(dateToDay(new Date(2027, 0, 10, 23, 59))).toBe('2027-01-10');
    expect(formatDay('2027-01-10', 'numeric')).toBe('10.01.2027');
  });

  test('a child turns a year older on their birthday', () => {
    expect(ageOn('2021-03-28', '2027-03-27')).toBe(5);
    expect(ageOn('2021-03-28', '2027-03-28')).toBe(6);
    expect(ageOn('2014-01-10', '2027-01-10')).toBe(13);
    expect(ageOn('2020-02-29', '2027-02-28')).toBe(6);
    expect(ageOn('2020-02-29', '2027-03-01')).toBe(7);
  });

  test.each([
    ['2027-01-08T20:59:00.000Z', 180, '2027-01-08', '23:59'],
    ['2027-01-08T21:30:00.000Z', 180, '2027-01-09', '00:30'],
    ['2027-01-01T03:00:00.000Z', -480, '2026-12-31', '19:00'],
    ['2027-01-08T18:15:00.000Z', 345, '2027-01-09', '00:00'],
    ['2027-03-27T23:30:00.000Z', 180, '2027-03-28', '02:30'],
  ])("at %s a family's clock at offset %i shows %s %s", (instant, offset, day, time) => {
    expect(wallClockAt(instant, offset)).toEqual({ day, time });
    expect(wallClockAt(Date.parse(instant) + 59_999, offset)).toEqual({ day, time });
    expect(instantAt({ day, time }, offset)).toBe(instant);
  });
});

test('a range holds both its ends, and nothing when it ends before it starts', () => {
  expect(daysIn({ from: '2027-01-10', to: '2027-01-10' })).toEqual(['2027-01-10']);
  expect(daysIn({ from: '2027-01-10', to: '2027-01-02' })).toEqual([]);
});

test('a phone keeps 35 days, today included', () => {
  expect(firstCachedDay('2027-02-04')).toBe('2027-01-01');
});

test.each([
  ['morning', '00:00', '10:59'],
  ['noon', '11:00', '15:59'],
  ['evening', '16:00', '19:59'],
  ['night', '20:00', '23:59'],
])('%s is the present slot from %s to %s', (slot, from, to) => {
  expect([slotAt(from), slotAt(to)]).toEqual([slot, slot]);
});

test.each([
  ['3-5', '2021-01-11', '2027-01-10'],
  ['6-8', '2018-01-11', '2021-01-10'],
  ['9-12', '2014-01-11', '2018-01-10'],
  ['13+', '2005-01-01', '2014-01-10'],
])('on 10 January 2027, %s holds those born from %s to %s', (band, ...birthDates) => {
  expect(birthDates.map((born) => ageBandOn(born, '2027-01-10'))).toEqual([band, band]);
});
