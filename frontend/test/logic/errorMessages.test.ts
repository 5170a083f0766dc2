import { LIMITS } from '@aile-panosu/core';
import { expect, test } from 'vitest';
import { RequestError } from '../../src/api/requestError';
import { errorMessageOf } from '../../src/services/errorMessages';

const messageOf = (...parts) => errorMessageOf(new RequestError(...parts));
const STORED = [...Object.keys(LIMITS.storedPerFamily), 'rewards'].map((kind) => `stored.${kind}`);

test.each(['childrenPerFamily', 'tasksPerChild', ...STORED])('the limit %s is named', (limit) => {
  expect(messageOf('limit_reached', { limit, max: '5000' })).toMatch(/en çok 5\.000 \p{L}/u);
});

test("another release's limit gets the general words", () => {
  expect(messageOf('limit_reached', { limit: 'pets', max: '3' })).toContain('Üst sınıra ulaştınız');
});

test.each([
  [5, '5 saniye sonra'],
  [841, '15 dakika sonra'],
  [NaN, 'Biraz bekleyip'],
])('a wait of %s seconds reads "%s"', (waitSeconds, words) => {
  expect(messageOf('rate_limited', undefined, waitSeconds)).toContain(words);
});
