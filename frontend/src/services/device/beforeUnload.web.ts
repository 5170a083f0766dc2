/** Has the browser ask before a reload or a close, until the returned function is called. */
export function warnBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
