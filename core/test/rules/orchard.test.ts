import { expect, test } from 'vitest';
import { treeSizesOf } from '../../src';

const growthAt = (doneCount) => treeSizesOf(doneCount).reduce((sum, size) => sum + size, 0);

test('the first task plants a tree, and a full one makes way for the next', () => {
  expect([0, 1, 20, 40].map(treeSizesOf)).toEqual([[], [0.05], [1], [1, 0.5]]);
});

test('for years, every task grows the garden', () => {
  const counts = Array.from({ length: 10_000 }, (_, count) => count);
  expect(counts.filter((count) => growthAt(count + 1) <= growthAt(count))).toEqual([]);
});
