import { BackHandler } from 'react-native';

/** Keeps Android's back button inside child mode, until the returned function is called. */
export function interceptBackButton(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}
