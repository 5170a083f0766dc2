import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { DbConnection, DbTransaction } from './connection';

/** SQLite's codes, and PostgreSQL's, for a disk that is full, read-only or failing. */
const DISK_FAULT = /^(SQLITE_(FULL|READONLY|IOERR)|53100|25006|58030)/;
/** More than most calls write, since a small write can still fit where they do not. */
const PROBE_BYTES = 256 * 1024;

async function probe({ db, lock }: DbTransaction): Promise<void> {
  await lock('write probe');
  await sql`create table "writeProbe" (filler text)`.execute(db);
  await sql`insert into "writeProbe" values (${randomBytes(PROBE_BYTES / 2).toString('hex')})`.execute(
    db,
  );
  await sql`drop table "writeProbe"`.execute(db);
}

/** Notices when the disk refuses a write, so that a health check need not write until then. */
export function watchWrites(
  transact: DbConnection['transact'],
): Pick<DbConnection, 'transact' | 'isWritable'> {
  let isInDoubt = false;
  return {
    transact: (work, queue) =>
      transact(work, queue).catch((error: NodeJS.ErrnoException) => {
        isInDoubt ||= DISK_FAULT.test(error.code ?? '');
        throw error;
      }),
    async isWritable() {
      if (isInDoubt)
        isInDoubt = await transact(probe, 'write probe').then(
          () => false,
          () => true,
        );
      return !isInDoubt;
    },
  };
}
