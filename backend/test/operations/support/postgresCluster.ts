import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

/** PostgreSQL refuses to run as root. */
const AS_OWNER = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];

function run(...words) {
  const [program, ...args] = [...AS_OWNER, ...words];
  return promisify(execFile)(program, args, { cwd: '/' });
}

/** A PostgreSQL of this test's own, on a socket in its folder. Its programs must be on the PATH. */
export async function startCluster() {
  const folder = `/tmp/aile-panosu-${randomUUID()}`;
  const control = (...args) => run('pg_ctl', '-D', folder, '-l', `${folder}/log`, ...args);
  const start = () => control('start', '-o', `-h '' -k ${folder} -p 5432`);
  const stop = (mode) => control('stop', '-m', mode);

  await run('initdb', '-D', folder, '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  onTestFinished(() => stop('immediate').finally(() => rm(folder, { recursive: true })));
  return { url: `postgres://postgres@${encodeURIComponent(folder)}:5432/postgres`, start, stop };
}
