// `navigator.onLine` is not asked: it is false on a computer that has no network but runs the server.
export function watchNetwork(onChange: (hasNetwork: boolean) => void): void {
  window.addEventListener('online', () => onChange(true));
  window.addEventListener('offline', () => onChange(false));
}
