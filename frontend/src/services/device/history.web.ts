/** So that the parent comes back to the Board, whatever address was opened meanwhile. */
export function resetUrl(): void {
  window.history.replaceState(null, '', '/');
}
