import { AppState } from 'react-native';

export function watchForeground(onChange: (isInFront: boolean) => void): void {
  AppState.addEventListener('change', (state) => onChange(state === 'active'));
}
