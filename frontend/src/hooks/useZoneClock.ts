import { zoneClockOf, type ZoneClock } from '@aile-panosu/core';
import { useMemo } from 'react';
import { serverNow } from '../services/clock';
import { useFamily, useUtcOffset } from './data';

export function useZoneClock(): ZoneClock {
  const timeZone = useFamily()?.timeZone ?? 'UTC';
  const offset = useUtcOffset();
  return useMemo(() => zoneClockOf(timeZone, offset, serverNow()), [timeZone, offset]);
}
