import { ALL_KINDS, ROW_KINDS } from '@aile-panosu/core';
import type Sqlite from 'better-sqlite3';
import type { DbTransaction } from '../connection';
import type { Tables } from '../tables';

type Table = keyof Tables;

/** The tables that hold what people type. History, which is nearly all of the file, is not here. */
const TEXT_TABLES: Table[] = ['accounts', ...ALL_KINDS.filter((kind) => ROW_KINDS[kind].hasText)];

/** This many pages are rewritten before another family notices the wait. */
const QUICK_PAGES = 128;

/** `secure_delete` misses the stale copies that rows leave behind when they move between pages. */
function rewriteTables(sqlite: Sqlite.Database, tables: Table[]): void {
  // Not a temporary table, which would have to fit into memory.
  const script = tables.map(
    (table) => `create table kept as select * from "${table}"; delete from "${table}";
      insert into "${table}" select * from kept; drop table kept;`,
  );
  sqlite.pragma('foreign_keys = OFF');
  try {
    sqlite.transaction(() => sqlite.exec(script.join(''))).immediate();
  } finally {
    sqlite.pragma('foreign_keys = ON');
  }
}

/** Empties the WAL, which still holds old pages. False while another process is reading them. */
function truncateWal(sqlite: Sqlite.Database): boolean {
  const timeout = sqlite.pragma('busy_timeout', { simple: true }) as number;
  sqlite.pragma('busy_timeout = 0');
  try {
    return sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } finally {
    sqlite.pragma(`busy_timeout = ${timeout}`);
  }
}

function pickQuickTables(sqlite: Sqlite.Database, tables: Table[]): Table[] {
  const countPages = sqlite
    .prepare('select count(*) from (select 1 from dbstat where name = ? limit ?)')
    .pluck();
  let room = QUICK_PAGES;
  return tables.filter((table) => {
    const pages = countPages.get(table, room + 1) as number;
    if (pages > room) return false;
    room -= pages;
    return true;
  });
}

/** Its runs belong between transactions. They never throw, and what fails stays due. */
export interface Scrubber {
  request: DbTransaction['scrub'];
  /** Scrubs the small tables, and leaves the others for `runAll`. */
  runQuick: () => void;
  runAll: () => void;
}

/** Takes deleted text out of the database's files. */
export function createScrubber(
  sqlite: Sqlite.Database,
  onFault: (fault: unknown) => void,
): Scrubber {
  const due = new Set<Table>();
  let hasQuickWork = false;
  let isWalDue = false;

  function run(pick: (tables: Table[]) => Table[]): void {
    if (!sqlite.open || sqlite.inTransaction) return;
    try {
      const tables = pick([...due]);
      if (tables.length > 0) {
        rewriteTables(sqlite, tables);
        for (const table of tables) due.delete(table);
        isWalDue = true;
      }
      hasQuickWork = false;
      if (isWalDue) isWalDue = !truncateWal(sqlite);
    } catch (fault) {
      onFault(fault);
    }
  }

  return {
    request(...tables) {
      for (const table of tables.filter((name) => TEXT_TABLES.includes(name))) {
        due.add(table);
        hasQuickWork = true;
      }
    },
    runQuick: () => run((tables) => (hasQuickWork ? pickQuickTables(sqlite, tables) : [])),
    runAll: () => run((tables) => tables),
  };
}
