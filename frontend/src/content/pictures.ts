import { UNKNOWN, type Area, type Task } from '@aile-panosu/core';
import pictureSets from './pictureSets.json';

export interface NamedPicture {
  emoji: string;
  /** What a screen reader says for it. */
  nameTr: string;
}

export const TASK_PICTURES: readonly NamedPicture[] = pictureSets.tasks;
export const REWARD_PICTURES: readonly NamedPicture[] = pictureSets.rewards;
export const AREA_PICTURES: Readonly<Record<Area, string>> = pictureSets.areas;

/** Every task has a picture, so that a child who cannot read never meets an empty tile. */
export function pictureOf({ icon, area }: Pick<Task, 'icon' | 'area'>): string {
  return icon || (area === UNKNOWN ? '🌟' : AREA_PICTURES[area]);
}
