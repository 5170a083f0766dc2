import { useWindowDimensions } from 'react-native';
import { extent } from '../theme';

/** Few lines of text fit: a small phone, one held sideways, or large text. */
export function useIsLow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < extent.lowUnder;
}
