import { expect, test } from 'vitest';
import { zoneClockOf } from '../../src';

const IN_JANUARY = Date.parse('2027-01-13T15:00:59.900Z');

test.each([
  ['Europe/Istanbul', 180, '2027-04-10', '00:30', '2027-04-09T21:30:00.000Z'],
  ['Europe/Berlin', 60, '2027-04-10', '14:00', '2027-04-10T12:00:00.000Z'],
  ['Europe/Berlin', 60, '2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
  ['Europe/Berlin', 60, '2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
  ['Europe/London', 0, '2027-07-01', '00:00', '2027-06-30T23:00:00.000Z'],
  ['America/St_Johns', -210, '2027-07-01', '23:00', '2027-07-02T01:30:00.000Z'],
  ['Not/On_This_Phone', 120, '2027-07-01', '14:00', '2027-07-01T12:00:00.000Z'],
  // The phone's rules for the zone are older than the server's.
  ['Europe/Berlin', 180, '2027-07-01', '14:00', '2027-07-01T11:00:00.000Z'],
])('in %s, now at %i minutes, %s %s is %s', (zone, offset, day, time, instant) => {
  const clock = zoneClockOf(zone, offset, IN_JANUARY);
  expect(clock.instantOf({ day, time })).toBe(instant);
  expect(clock.wallClockOf(instant)).toEqual({ day, time });
});
