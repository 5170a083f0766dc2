import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= sizes.wideFrom;
}
