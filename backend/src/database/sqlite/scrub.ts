import { ALL_KINDS, ROW_KINDS } from '@aile-panosu/core';
import type Sqlite from 'better-sqlite3';
import type { Tables } from '../tables';

/** The tables that hold what people type. History, which is nearly all of the file, is not here. */
const TEXT_TABLES: (keyof Tables)[] = [
  'accounts',
  ...ALL_KINDS.filter((kind) => ROW_KINDS[kind].hasText),
];

/** After a slower rewrite, the next waits many times as long, so that it cannot hog the server. */
const QUICK_REWRITE_MS = 100;
const REST_FACTOR = 20;

/** `secure_delete` misses the stale copies that rows leave behind when they move between pages. */
function rewriteTextTables(sqlite: Sqlite.Database): void {
  const script = TEXT_TABLES.map(
    (table) => `create temp table kept as select * from "${table}"; delete from "${table}";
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

export interface Scrubber {
  request: () => void;
  /** Call between transactions. What cannot be done yet stays due for the next call. */
  runIfDue: (options?: { isLastChance: boolean }) => void;
}

/** Takes deleted text out of the database's files. */
export function createScrubber(sqlite: Sqlite.Database): Scrubber {
  let isRewriteDue = false;
  let isWalDue = false;
  let restUntil = 0;

  return {
    request() {
      isRewriteDue = isWalDue = true;
    },
    runIfDue(options) {
      const start = performance.now();
      if (isRewriteDue && (start >= restUntil || options?.isLastChance)) {
        isRewriteDue = false;
        isWalDue = true;
        rewriteTextTables(sqlite);
        const tookMs = performance.now() - start;
        if (tookMs > QUICK_REWRITE_MS) restUntil = start + tookMs * REST_FACTOR;
      }
      if (isWalDue) isWalDue = !truncateWal(sqlite);
    },
  };
}
