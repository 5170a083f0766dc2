import { BackHandler } from 'react-native';

/** Keeps Android's back button inside child mode, until the returned function is called. */
export function holdBackButton(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}

// A phone has no address bar and runs the app only once.

export function forgetAddress(): void {}

export function watchStoredElsewhere(_key: string, _onChange: () => void): void {}
