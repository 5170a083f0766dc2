import type { AgeBand, DayMood, News } from '@aile-panosu/core';
import { useState } from 'react';
import { translate } from '../../locales/i18n';
import { pickLine } from '../../locales/pickLine';

export type LineKey = DayMood | News['kind'] | 'asked';

/** One of the moment's lines. It stays until the moment or the occasion changes. */
export function useLine(key: LineKey, band: AgeBand, occasion?: string | null): string {
  const about = [key, band, occasion].join();
  const say = (): { about: string; line: string } => ({
    about,
    line: pickLine(translate(`childMode.lines.${key}.${band}`, { returnObjects: true })),
  });
  const [said, setSaid] = useState(say);
  if (said.about !== about) setSaid(say());
  return said.line;
}
