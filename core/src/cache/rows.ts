type SortKey = string | number;
export type Comparator<Row> = (a: Row, b: Row) => number;

/** Orders by the first key on which two rows differ. */
export function ascending<Row>(...keys: ((row: NoInfer<Row>) => SortKey)[]): Comparator<Row> {
  return (a, b) => {
    const key = keys.find((keyOf) => keyOf(a) !== keyOf(b));
    if (!key) return 0;
    return key(a) < key(b) ? -1 : 1;
  };
}

export function descending<Row>(...keys: ((row: NoInfer<Row>) => SortKey)[]): Comparator<Row> {
  const order = ascending<Row>(...keys);
  return (a, b) => order(b, a);
}

/** The known object where the fresh one says the same, so that nothing renders again for it. */
export function reuse<Row extends object>(known: Row | undefined, fresh: Row): Row {
  if (!known || known === fresh) return fresh;
  const isSame = (Object.keys(fresh) as (keyof Row)[]).every(
    (key) => known[key] === fresh[key] || JSON.stringify(known[key]) === JSON.stringify(fresh[key]),
  );
  return isSame ? known : fresh;
}

export function reuseList<Row>(known: Row[] | undefined, fresh: Row[]): Row[] {
  const isSame = known?.length === fresh.length && fresh.every((row, at) => row === known[at]);
  return isSame ? known : fresh;
}
