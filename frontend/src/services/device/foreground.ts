import { AppState } from 'react-native';

export function watchForeground(onChange: (isInFront: boolean) => void): () => void {
  const watch = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => watch.remove();
}
