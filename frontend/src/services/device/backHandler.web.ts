/** With no navigator mounted, the browser's back button changes only the address. */
export function interceptBackButton(_onBack: () => void): () => void {
  return () => {};
}
