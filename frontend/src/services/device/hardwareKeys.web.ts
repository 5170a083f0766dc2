export function watchHardwareKeys(onKey: (key: string) => void): () => void {
  const listener = ({ key, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent): void => {
    if (!repeat && !ctrlKey && !metaKey && !altKey) onKey(key);
  };
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}
