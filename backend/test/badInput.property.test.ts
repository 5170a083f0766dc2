import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CALLS_ON_ROWS,
  CALLS_ON_SELF,
  methodOf,
  PUBLIC_CALLS,
  setUpFullHousehold,
} from './support/everyRoute';
import { serveThisFile } from './support/household';
import { signUpFounder } from './support/testServer';

const server = serveThisFile();

const AWKWARD_VALUES = [
  ...['', ' ', '\0', 'a\0b', '\ud800', "'; drop table tasks; --", '__proto__', 'ş'.repeat(6000)],
  ...['0000-01-01', '1900-01-01', '2099-12-31', '2027-02-30', '2027-01-04T24:00:00Z'],
  ...['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00', '1970-01-01T00:00:00Z'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], [[]], [null], { toString: 1 }],
];

const junk = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
);

const asUrlText = (value) =>
  encodeURIComponent(
    typeof value === 'string' ? value.slice(0, 100).toWellFormed() : JSON.stringify(value),
  );

/** The valid call with junk for one of its parts, so that the junk gets as deep as it can. */
function spoiled([path, body]) {
  const inPath = [...path.matchAll(/(?<==)[^&]+|[0-9a-f-]{36}/g)].map(({ 0: part, index }) =>
    junk.map((value) => [
      path.slice(0, index) + asUrlText(value) + path.slice(index + part.length),
      body,
    ]),
  );
  const inField = Object.keys(body ?? {}).map((field) =>
    junk.map((value) => [path, { ...body, [field]: value }]),
  );
  return [...inPath, ...inField, junk.map((value) => [path, value])];
}

test.each(Object.entries({ ...PUBLIC_CALLS, ...CALLS_ON_SELF, ...CALLS_ON_ROWS }))(
  '%s answers random input without a fault',
  async (route, callOf) => {
    const home = await setUpFullHousehold(server);
    const method = methodOf(route);
    const ways = spoiled(callOf(home));
    const property = fc.asyncProperty(fc.oneof(...ways), async ([path, body]) => {
      const reply = await home.founder.send(method, path, method === 'GET' ? undefined : body);
      expect(reply.status).toBeLessThan(500);
      for (const problem of Object.values(reply.error?.fields ?? {})) {
        expect(problem).toMatch(/^[a-z_]+$/);
      }
    });
    await fc.assert(property, { seed: 2027, numRuns: ways.length * 12 });
  },
);

test.each([
  ['broken JSON', '/me', { body: '{"displayName":' }, 400, { fields: { body: 'invalid' } }],
  ['a list', '/me', { body: '[]' }, 400, { fields: { body: 'invalid' } }],
  ['no body', '/tasks', {}, 400, { fields: { tasks: 'required' } }],
  ['a broken address', '/tasks/%E0%A4%A', {}, 400, { fields: { id: 'invalid' } }],
  ['more than 64 kB', '/me', { body: `{"a":"${'a'.repeat(65_536)}"}` }, 413, { code: 'too_large' }],
  ['an unknown call', '/tasks/a/b', {}, 404, { code: 'not_found' }],
  ['an unknown address', '/nowhere', {}, 404, { code: 'not_found' }],
])('%s gets a clear error', async (_, path, request, status, error) => {
  const { token } = await signUpFounder(server.url);
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(server.url + path, { method: 'PUT', headers, ...request });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({ ok: false, error });
});
