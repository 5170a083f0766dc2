/** A phone paints on a thread of its own, which no work here holds up. */
export function afterFrame(work: () => void): void {
  work();
}
