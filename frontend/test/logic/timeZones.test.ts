import { expect, test } from 'vitest';
import { findZones, placeOfZone } from '../../src/content/timeZones';

test('every offered zone is a real one, listed once, with Istanbul first', () => {
  const all = findZones('');
  for (const timeZone of all)
    expect(() => new Intl.DateTimeFormat('tr', { timeZone })).not.toThrow();
  expect(new Set(all).size).toBe(all.length);
  expect(all[0]).toBe('Europe/Istanbul');
});

test.each([
  ['ISTANBUL', 'Europe/Istanbul'],
  [' almanya', 'Europe/Berlin'],
  ['koln', 'Europe/Berlin'],
  ['ingiltere', 'Europe/London'],
  ['london', 'Europe/London'],
])('%j finds %s', (query, zone) => {
  expect(findZones(query)).toEqual([zone]);
});

test('matches come in Turkish order', () => {
  expect(findZones('abd').map((zone) => placeOfZone(zone)[0])).toEqual([...'DLNPŞ']);
});

test('a zone outside the list is named after its city', () => {
  expect(placeOfZone('Europe/Vienna')).toBe('Viyana, Avusturya');
  expect(placeOfZone('America/North_Dakota/New_Salem')).toBe('New Salem');
});
