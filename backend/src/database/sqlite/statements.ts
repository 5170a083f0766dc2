import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

/** Longer texts are bulk inserts, which come in too many lengths to be worth keeping. */
const MAX_CACHED_SQL_LENGTH = 2000;

const parse = (stored: unknown): unknown => (stored === null ? null : JSON.parse(stored as string));

/** SQLite has no booleans, arrays or objects. These restore them by the type that the column declares. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: (stored) => stored === 1,
  'smallint array': parse,
  'text array': parse,
  json: parse,
};

function encode(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

function adapt(statement: Sqlite.Statement): SqliteStatement {
  const { reader } = statement;
  const columns = (reader ? statement.raw().columns() : []).map(({ name, type }) => ({
    name,
    decode: DECODERS[type ?? ''],
  }));

  function toRow(values: unknown[]): Record<string, unknown> {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, decode }, index) => {
      row[name] = decode ? decode(values[index]) : values[index];
    });
    return row;
  }

  const all: SqliteStatement['all'] = (parameters) =>
    (statement.all(parameters.map(encode)) as unknown[][]).map(toRow);

  return {
    reader,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters.map(encode)),
  };
}

/** Prepares each statement once, and makes its values look as they do on PostgreSQL. */
export function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const cache = new Map<string, SqliteStatement>();
  return {
    close: () => sqlite.close(),
    prepare(sql) {
      const cached = cache.get(sql);
      if (cached) return cached;
      const statement = adapt(sqlite.prepare(sql));
      if (sql.length <= MAX_CACHED_SQL_LENGTH) cache.set(sql, statement);
      return statement;
    },
  };
}
