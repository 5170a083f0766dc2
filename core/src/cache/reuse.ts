/** The known object where the fresh one says the same, so that nothing renders again for it. */
export function reuse<Row extends object>(known: Row | undefined, fresh: Row): Row {
  if (!known || known === fresh) return fresh;
  const isSame = (Object.keys({ ...known, ...fresh }) as (keyof Row)[]).every(
    (key) => known[key] === fresh[key] || JSON.stringify(known[key]) === JSON.stringify(fresh[key]),
  );
  return isSame ? known : fresh;
}

export function reuseList<Row>(known: Row[] | undefined, fresh: Row[]): Row[] {
  const isSame = known?.length === fresh.length && fresh.every((row, at) => row === known[at]);
  return isSame ? known : fresh;
}
