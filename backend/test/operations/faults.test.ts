import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { addRow } from '../support/client';
import { listenAs } from '../support/liveClient';
import { createBusyFamily } from './support/busyFamily';
import { createInstallation, expectSuccess } from './support/installation';
import { createSmallFamily } from './support/smallFamily';

const KILLS = 20;

/** Passes a call on, and drops the connection as soon as the server begins to answer. */
async function openLossyLine(serverUrl) {
  const line = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    phone.pipe(server).once('data', () => [phone, server].forEach((end) => end.destroy()));
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void line.close());
  return `http://127.0.0.1:${line.address().port}`;
}

test(`${KILLS} kills in the middle of writes lose nothing`, { timeout: 900_000 }, async () => {
  const installation = await createInstallation();
  let server = await installation.serve();
  const family = await createBusyFamily(server.url);
  let cutOff = 0;

  for (let kill = 0; kill < KILLS; kill += 1) {
    const stopWriting = family.keepWriting(server.url);
    await family.waitForMarks(30 + 3 * kill);
    const [, failures] = await Promise.all([server.stop('SIGKILL'), stopWriting()]);
    cutOff += failures;
    server = await installation.serve();
    await family.expectNothingLost(server.url);
  }
  expect(cutOff).toBeGreaterThan(KILLS);
});

test('a call whose reply is lost after its commit counts once when it is sent again', async () => {
  const { url } = await (await createInstallation()).serve();
  const { founder, childId, via, mark, balance } = await createSmallFamily(url);
  const lossyUrl = await openLossyLine(url);
  const tappedAt = new Date().toISOString();
  const reward = await addRow(founder, 'rewards', { cost: 4 });
  const wish = { id: randomUUID(), childId, rewardId: reward.id };

  for (const [send, points] of [
    [(to) => mark(to, 'done', tappedAt), 10],
    [(to) => via(to).post('/redemptions', wish), 6],
    [(to) => via(to).post(`/redemptions/${wish.id}/decline`), 10],
  ]) {
    await expect(send(lossyUrl)).rejects.toThrow('fetch failed');
    expect(await balance(url)).toBe(points);
    expect((await send(url)).rows.children).toMatchObject([{ pointsBalance: points }]);
  }
});

test.each(['SIGTERM', 'SIGINT'])(
  '%s lets a call finish, then closes everything',
  async (signal) => {
    const installation = await createInstallation({ DATABASE_URL: '' });
    const server = await installation.serve();
    const { founder } = await createSmallFamily(server.url);
    const live = await listenAs(founder);
    const headers = { authorization: `Bearer ${founder.token}`, expect: '100-continue' };
    const slowCall = request(`${server.url}/me`, { method: 'PUT', headers });
    await once(slowCall, 'continue');

    const ended = server.stop(signal);
    expect(await live.closed).toBe(1001);
    const [reply] = await once(slowCall.end('{"displayName":"Ayşe"}'), 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect(await expectSuccess(ended)).not.toContain('Fault');
    expect(await readdir(installation.settings.DATA_DIR)).toEqual([
      'aile-panosu.sqlite',
      'server.lock',
    ]);
  },
);
