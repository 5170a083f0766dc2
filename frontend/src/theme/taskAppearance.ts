import type { Area, Slot } from '@aile-panosu/core';
import { PASTELS } from './palette';

export const AREA_COLORS: Record<Area, string> = {
  responsibility: PASTELS.orange,
  selfcare: PASTELS.sky,
  social: PASTELS.pink,
  academic: PASTELS.lavender,
  physical: PASTELS.green,
};

export const SLOT_ICONS = {
  morning: 'partly-sunny',
  noon: 'sunny',
  evening: 'home',
  night: 'moon',
} as const satisfies Record<Slot, string>;
