import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmod, mkdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { DRAFTS, syncAll } from '../support/client';
import { createInstallation, expectFailure } from './support/installation';
import { createSmallFamily } from './support/smallFamily';

test.runIf(process.platform === 'linux')(
  'on a full disk /health fails, and no call both fails and takes effect',
  async () => {
    const { url, child } = await (await createInstallation({ DATABASE_URL: '' })).serve();
    const limitFileSize = (bytes) =>
      execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);
    const { founder, childId } = await createSmallFamily(url);
    await founder.put('/me', { notesConsent: true });
    const note = { ...DRAFTS.notes, childId, text: 'ş'.repeat(5000) };
    const ids = Array.from({ length: 30 }, () => randomUUID());
    for (const id of ids) await founder.put(`/notes/${id}`, note);
    // Its scrub empties the write-ahead log. Then a deletion still fits, and a scrub does not.
    await founder.delete(`/notes/${ids.pop()}`);
    await founder.get('/health');
    limitFileSize(200_000);

    const refused = [];
    for (const id of ids) if (!(await founder.send('DELETE', `/notes/${id}`)).ok) refused.push(id);
    expect(refused).not.toContain(ids[0]);
    expect((await syncAll(founder)).notes.map(({ id }) => id).sort()).toEqual(refused.sort());
    expect((await founder.send('GET', '/health')).error.message).toContain('disk is full');
    limitFileSize('unlimited');
    expect((await founder.send('GET', '/health')).status).toBe(200);
  },
);

test('a read-only data folder is named', async () => {
  const { home, start, settings } = await createInstallation({ DATABASE_URL: '' });
  await chmod(home, 0o755);
  await mkdir(settings.DATA_DIR, { mode: 0o555 });
  const execArgv = ['--import', new URL('./support/dropRoot.js', import.meta.url).href];
  await expectFailure(
    start([], {}, { execArgv }).ended,
    `Cannot write to the folder ${settings.DATA_DIR}`,
  );
});
