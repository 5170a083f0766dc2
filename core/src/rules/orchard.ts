/** How many tasks a child has done by the time that each tree is fully grown. */
const GROWN_AT = [20, 60, 150, 300, 600, 1200, 2500, 5000, 10_000];

/** The garden's trees, each from just above 0 to 1. They go by the total alone, so no day wilts one. */
export function treeSizesOf(doneCount: number): number[] {
  return GROWN_AT.map((grownAt, index) => {
    const plantedAt = GROWN_AT[index - 1] ?? 0;
    return Math.min(1, (doneCount - plantedAt) / (grownAt - plantedAt));
  }).filter((size) => size > 0);
}
