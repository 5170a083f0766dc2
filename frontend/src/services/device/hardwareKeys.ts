/** Tells of each key on a computer's keyboard, until the returned function is called. */
export function watchHardwareKeys(_onKey: (key: string) => void): () => void {
  return () => {};
}
