/** With no navigator mounted, the browser's back button changes only the address. */
export function holdBackButton(_onBack: () => void): () => void {
  return () => {};
}

/** So that the parent comes back to the Board, whatever address was opened meanwhile. */
export function forgetAddress(): void {
  window.history.replaceState(null, '', '/');
}

/** Another tab, or a page that the back button wakes, must not stay on an adult screen. */
export function watchStoredElsewhere(key: string, onChange: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && onChange());
  window.addEventListener('pageshow', ({ persisted }) => persisted && onChange());
}
