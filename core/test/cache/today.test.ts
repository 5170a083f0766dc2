import { expect, test } from 'vitest';
import { openingSlotOf } from '../../src';
import { instanceWith } from '../samples';

const entry = (slot, fields = {}) => ({ task: { slot }, instance: instanceWith(fields) });
const DONE = { status: 'done' };

test.each([
  ['the present slot', [entry('morning'), entry('evening'), entry('night')], 'evening'],
  [
    'a slot with only a claim',
    [entry('evening', { status: 'claimed' }), entry('night')],
    'evening',
  ],
  [
    'the next before an earlier one',
    [entry('noon'), entry('evening', DONE), entry('night')],
    'night',
  ],
  ['the latest earlier one', [entry('morning'), entry('noon'), entry('night', DONE)], 'noon'],
  ['no slot for a one-off', [entry('evening', { once: true }), entry('night')], 'night'],
  ['no slot once all is settled', [entry('evening', { skipped: true }), entry('noon', DONE)], null],
])('in the evening the Board opens on %s', (_, entries, slot) => {
  expect(openingSlotOf(entries, 'evening')).toBe(slot);
});
