import { EVERY_DAY, SCHOOL_WEEK, searchKeyOf } from '@aile-panosu/core';
import { expect, test } from 'vitest';
import { TASK_TEMPLATES } from '../../src/content/library';
import { draftsOf, valuesOfNewTask } from '../../src/screens/tasks/taskForm';

const SATURDAY = '2027-01-16';
const SCHOOL_NIGHTS = [1, 2, 3, 4, 7];

/** The ids of the templates whose title names the kind, and which break its rule. */
function breaking(kind, holds) {
  const named = TASK_TEMPLATES.filter(({ titleTr }) => kind.test(searchKeyOf(titleTr)));
  expect(named.length).toBeGreaterThan(3);
  return named.filter((template) => !holds(template)).map(({ id }) => id);
}

const isWithin = (days) => (template) => template.defaultWeekdays.every((d) => days.includes(d));

function draftOf(id) {
  const template = TASK_TEMPLATES.find((known) => known.id === id);
  const now = { today: SATURDAY, presentSlot: 'noon' };
  return draftsOf(valuesOfNewTask(['child'], now, { template }))[0];
}

test('every template has weekdays, in order', () => {
  for (const { id, defaultWeekdays } of TASK_TEMPLATES) {
    expect(defaultWeekdays, id).not.toEqual([]);
    expect(defaultWeekdays, id).toEqual(EVERY_DAY.filter((day) => defaultWeekdays.includes(day)));
  }
});

test('nothing that happens at school, or on the way, is due at the weekend', () => {
  const atSchool =
    /\b(okul(a|dan| kulubu)|teneffus|sinif|ogretmen|beslenme|ajanda|grup calisma|ders (arasi|not)|bugunku ders)/;
  expect(breaking(atSchool, isWithin(SCHOOL_WEEK))).toEqual([]);
});

test('what gets ready for school is due on the evenings before it', () => {
  const forTomorrow = /\b(yarinin|okul (canta|duyuru)|kalem kutu|alarmini kur)/;
  expect(breaking(forTomorrow, isWithin(SCHOOL_NIGHTS))).toEqual([]);
});

test('a weekly chore or lesson has one day', () => {
  const weekly = /\b(haftalik|nevresim|tirnaklarini kes|dersine katil|pazar|supur|paspas|utu\b)/;
  const hasOneDay = ({ defaultWeekdays, once }) => !once && defaultWeekdays.length === 1;
  expect(breaking(weekly, hasOneDay)).toEqual([]);
});

test('what needs an occasion or the weather is a one-off, and so ends no streak', () => {
  const occasional =
    /\b(muze|misafir|dogum gunu|hasta|ziyaret|yolculuk|hediye|kardan|yagmur|ucurtma|kislik|fidan|gunes|hapsir|dokulen|kopan|biten|duyuru|futbol|basketbol|voleybol)/;
  expect(breaking(occasional, ({ once }) => once)).toEqual([]);
});

test('teeth, bed and meals are for every day', () => {
  const daily = /\b(dislerini|yatag|pijama|sofra(yi|ya ekransiz))/;
  const isDaily = ({ defaultWeekdays, once }) => !once && defaultWeekdays.length === 7;
  expect(breaking(daily, isDaily)).toEqual([]);
});

test.each([
  ['make-bed', { weekdays: EVERY_DAY, onceFrom: null }],
  ['walk-to-school', { weekdays: SCHOOL_WEEK, onceFrom: null }],
  ['visit-museum', { weekdays: [], onceFrom: SATURDAY }],
  ['meet-classmate', { weekdays: [], onceFrom: '2027-01-18' }],
])('on a Saturday the editor makes %s a task of %j', (id, days) => {
  expect(draftOf(id)).toMatchObject(days);
});
