/** A phone gives an app no say when it is closed. */
export function warnBeforeUnload(): () => void {
  return () => {};
}
