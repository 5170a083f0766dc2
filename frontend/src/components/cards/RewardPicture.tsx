import type { Reward } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { PASTELS } from '../../theme';
import { PictureTile } from './PictureTile';

export const PLAIN_REWARD_PICTURE = '🎁';

interface Props {
  reward: Pick<Reward, 'icon'>;
  size?: number;
}

export function RewardPicture({ reward, size }: Props): ReactElement {
  return (
    <PictureTile emoji={reward.icon || PLAIN_REWARD_PICTURE} color={PASTELS.yellow} size={size} />
  );
}
