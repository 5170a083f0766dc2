import type { ReactElement } from 'react';
import { Image } from 'react-native';
import icon from '../../../assets/icon.png';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={icon}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    />
  );
}
