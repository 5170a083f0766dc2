/** Nothing is lost when such a family is given up for another. Deleted children count too. */
export function isEmptyFamily(
  rows: Record<'parents' | 'children' | 'rewards', readonly unknown[]>,
): boolean {
  return rows.parents.length === 1 && rows.children.length === 0 && rows.rewards.length === 0;
}
