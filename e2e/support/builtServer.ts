import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launch } from '../../backend/test/operations/support/serverProcess';

const execArgv = ['--import', new URL('./movableClock.js', import.meta.url).href];

/**
 * What `npm start` serves, as its own process on its own SQLite file, starting at `now`.
 * `runner` is the command line that stands for `node`.
 */
export async function startBuiltServer(
  now: string,
  overrides = {},
  { args = [], bundle, runner: [execPath, ...runnerArgs] = [process.execPath] } = {},
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'aile-panosu-'));
  const settings = {
    DATA_DIR: dataDir,
    LOG_LEVEL: 'error',
    RATE_LIMIT_FACTOR: '1000',
    ...overrides,
  };
  let shiftMs = Date.parse(now) - Date.now();
  let server;

  function start(port) {
    server = launch(dataDir, { PORT: port, CLOCK_SHIFT_MS: shiftMs, ...settings }, args, {
      bundle,
      execPath,
      execArgv: [...runnerArgs, ...execArgv],
    });
    server.child.stderr.pipe(process.stderr);
    return server.ready();
  }

  const url = await start('0');
  return {
    url,
    dataDir,
    output: () => server.output(),
    now: () => new Date(Date.now() + shiftMs),
    async travelTo(instant: string) {
      shiftMs = Date.parse(instant) - Date.now();
      server.child.send(shiftMs);
      await once(server.child, 'message');
    },
    /** Runs one of the operator's commands on this server's data. */
    run: (...args: string[]) =>
      launch(dataDir, { CLOCK_SHIFT_MS: shiftMs, ...settings }, args, { execArgv }).ended,
    async restart(whileStopped?: () => Promise<unknown>) {
      await server.stop();
      await whileStopped?.();
      return start(new URL(url).port);
    },
    close: () => server.stop().then(() => rm(dataDir, { recursive: true })),
  };
}
