import type { Area, OrUnknown, Slot } from '@aile-panosu/core';
import { PASTELS } from './palette';

export const AREA_COLORS: Record<OrUnknown<Area>, string> = {
  responsibility: PASTELS.orange,
  selfcare: PASTELS.sky,
  social: PASTELS.pink,
  academic: PASTELS.lavender,
  physical: PASTELS.green,
  unknown: PASTELS.yellow,
};

export const SLOT_ICONS = {
  morning: 'partly-sunny',
  noon: 'sunny',
  evening: 'home',
  night: 'moon',
  unknown: 'time',
} as const satisfies Record<OrUnknown<Slot>, string>;
