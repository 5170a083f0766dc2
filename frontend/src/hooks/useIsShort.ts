import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** Few lines of text fit: a small phone, one held sideways, or large text. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.shortUnder;
}
