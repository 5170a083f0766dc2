import type { Task } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { pictureOf } from '../../content/pictures';
import { AREA_COLORS, sizes } from '../../theme';
import { PictureTile } from '../cards/PictureTile';

interface Props {
  task: Pick<Task, 'icon' | 'area'>;
  size?: number;
}

export function TaskPicture({ task, size = sizes.touch }: Props): ReactElement {
  return <PictureTile emoji={pictureOf(task)} color={AREA_COLORS[task.area]} size={size} />;
}
