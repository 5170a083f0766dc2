import type { ReactElement } from 'react';
import { PASTELS, sizes } from '../../theme';
import { PictureTile } from './PictureTile';

export const BONUS_PICTURE = '👏';

export function BonusPicture(): ReactElement {
  return <PictureTile emoji={BONUS_PICTURE} color={PASTELS.peach} size={sizes.touch} />;
}
