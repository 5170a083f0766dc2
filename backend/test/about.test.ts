import { expect, test } from 'vitest';
import { serveThisFile } from './support/household';
import { clientOf } from './support/testServer';

const operator = { name: 'Example', contact: 'privacy@example.com', hostingCountry: null };
const server = serveThisFile({ operator });

test('anyone can read who runs the server, and where its links lead', async () => {
  expect(await clientOf(server.url).get('/about')).toEqual({ publicUrl: server.url, operator });
});

test('anyone can ask whether it is well, and no cache may keep the answer', async () => {
  const response = await fetch(`${server.url}/health`);
  expect(await response.json()).toEqual({ ok: true, data: {} });
  expect(response.headers.get('cache-control')).toBe('no-store');
});
