import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { constants } from 'node:os';
import { join } from 'node:path';
import { tryFileLock } from '../database/sqlite/fileLock';

const PREFIX = 'aile-panosu-unfinished-';

const removeFolder = (folder: string): void => rmSync(folder, { recursive: true, force: true });

/** Those of this user's commands that were killed. One that is still running holds its lock. */
function removeAbandonedFolders(parent: string): void {
  for (const entry of readdirSync(parent, { withFileTypes: true })) {
    const folder = join(parent, entry.name);
    if (!entry.isDirectory() || !entry.name.startsWith(PREFIX)) continue;
    if (statSync(folder).uid !== process.getuid?.()) continue;
    const lock = tryFileLock(join(folder, 'lock'));
    lock?.close();
    if (lock) removeFolder(folder);
  }
}

/** Lends a file name in a private folder, which is removed however the command ends. */
export async function withTempFile<Result>(
  parent: string,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
  mkdirSync(parent, { recursive: true, mode: 0o700 });
  removeAbandonedFolders(parent);
  const folder = mkdtempSync(join(parent, PREFIX));
  const lock = tryFileLock(join(folder, 'lock'));
  function tidyUp(): void {
    lock?.close();
    removeFolder(folder);
  }
  process.once('exit', tidyUp);
  return work(join(folder, 'copy.sqlite')).finally(tidyUp);
}
