import type { Day, Instant } from '@aile-panosu/core';
import type { FamilyRecord } from '../../database/tables';
import { dayInZone } from '../../utils/clock';

const MAX_FORMER_ZONES = 20;

interface FormerZone {
  zone: string;
  until: Instant;
}

const formerZonesOf = (family: FamilyRecord): FormerZone[] =>
  JSON.parse(family.formerZones) as FormerZone[];

/** The family's `formerZones` once it has left its present zone. */
export function zonesAfterMove(family: FamilyRecord, until: Instant): string {
  const zones = [...formerZonesOf(family), { zone: family.timeZone, until }];
  return JSON.stringify(zones.slice(-MAX_FORMER_ZONES));
}

/** The day of an instant in the zone that the family had then. */
export function calendarDayOf(instant: Instant, family: FamilyRecord): Day {
  const former = formerZonesOf(family).find(({ until }) => instant < until);
  return dayInZone(instant, former?.zone ?? family.timeZone);
}

/** The same, but never later than today. */
export function familyDayOf(instant: Instant, family: FamilyRecord): Day {
  return instant >= family.settledAt ? family.today : calendarDayOf(instant, family);
}
