import { useWindowDimensions } from 'react-native';
import { extent } from '../theme';

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= extent.wideFrom;
}
