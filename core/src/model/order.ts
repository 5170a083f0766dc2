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
