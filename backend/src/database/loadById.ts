import DataLoader from 'dataloader';
import { queryOfShape, type Columns } from './compileOnce';
import { anyTable, type Db } from './tables';

type Loader = DataLoader<string, object | undefined>;

const loadersByHandle = new WeakMap<Db, Record<string, Loader>>();

async function selectByIds(
  db: Db,
  table: string,
  ids: readonly string[],
): Promise<(object | undefined)[]> {
  const select = queryOfShape(`${ids.length} of ${table}`, (handle, values) =>
    anyTable(handle)
      .selectFrom(table)
      .selectAll()
      .where(
        'id',
        'in',
        ids.map((_, at) => values[at]),
      ),
  );
  const rows = (await select(db, Object.fromEntries(ids.entries()))) as Columns[];
  return ids.map((id) => rows.find((row) => row.id === id));
}

/** Calls that run side by side on one handle get their rows in one statement. */
export function loadById(db: Db, table: string, id: string): Promise<object | undefined> {
  const loaders = loadersByHandle.get(db) ?? {};
  loadersByHandle.set(db, loaders);
  loaders[table] ??= new DataLoader((ids) => selectByIds(db, table, ids), { cache: false });
  return loaders[table].load(id);
}
