import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** What `npm start` serves, as its own process on its own SQLite file, starting at `now`. */
export async function startBuiltServer(now: string, settings = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'aile-panosu-'));
  let shiftMs = Date.parse(now) - Date.now();
  let child;

  async function start(port) {
    child = fork(new URL('../../dist/server.js', import.meta.url), {
      cwd: dataDir,
      execArgv: ['--import', new URL('./movableClock.js', import.meta.url).href],
      env: {
        PORT: port,
        DATA_DIR: dataDir,
        LOG_LEVEL: 'error',
        RATE_LIMIT_FACTOR: '1000',
        CLOCK_SHIFT_MS: String(shiftMs),
        ...settings,
      },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    for await (const line of createInterface(child.stdout)) {
      const [address] = line.match(/https?:\/\/\S+/) ?? [];
      if (address) return address;
    }
    throw new Error('The server did not start. Has `npm run build` run?');
  }

  async function stop() {
    if (child.kill()) await once(child, 'exit');
  }

  const url = await start('0');
  return {
    url,
    dataDir,
    now: () => new Date(Date.now() + shiftMs),
    async travelTo(instant: string) {
      shiftMs = Date.parse(instant) - Date.now();
      child.send(shiftMs);
      await once(child, 'message');
    },
    restart: () => stop().then(() => start(new URL(url).port)),
    close: () => stop().then(() => rm(dataDir, { recursive: true })),
  };
}
