import {
  InsertQueryNode,
  UpdateQueryNode,
  type Compilable,
  type CompiledQuery,
  type RootOperationNode,
} from 'kysely';
import type { Db } from './tables';

class Placeholder {
  constructor(readonly name: string | symbol) {}
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

export type PreparedQuery<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/** The texts of statements whose result nobody reads. PostgreSQL sends them without waiting. */
export const RESULTLESS_SQL = new Set<string>();

/**
 * For queries on the path of a mark, where building the SQL costs more than running it.
 * `build` runs once, on placeholders: it may hand its values to Kysely, but not look at them.
 */
export function compileOnce<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) {
      query = build(db, placeholders as Values).compile();
      byDialect.set(adapter, query);
      if (isResultless(query.query)) RESULTLESS_SQL.add(query.sql);
    }
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

function isResultless(node: RootOperationNode): boolean {
  return (InsertQueryNode.is(node) || UpdateQueryNode.is(node)) && !node.returning;
}

export type Columns = Record<string, unknown>;

const queriesByShape = new Map<string, PreparedQuery<Columns, unknown>>();

/** `compileOnce` for a query that has several forms. `shape` names the form. */
export function queryOfShape(
  shape: string,
  build: Parameters<typeof compileOnce<Columns, unknown>>[0],
): PreparedQuery<Columns, unknown> {
  const query = queriesByShape.get(shape) ?? compileOnce(build);
  queriesByShape.set(shape, query);
  return query;
}
