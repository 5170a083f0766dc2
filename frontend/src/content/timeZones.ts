import { compareTurkish, matchesSearch } from '@aile-panosu/core';
import zones from './zonePlaces.json';

// Hermes cannot list the time zones, and their ids are English. `also` holds more words to search by.

const cityIn = (id: string): string => id.replace(/^.*\//, '').replaceAll('_', ' ');

export function placeOfZone(id: string): string {
  return zones.find((zone) => zone.id === id)?.place ?? cityIn(id);
}

/** Matches in Turkish order. With nothing typed, the list's own order puts the likeliest first. */
export function findZones(query: string): string[] {
  const found = zones.filter(({ id, place, also = '' }) =>
    matchesSearch(`${place} ${also} ${cityIn(id)}`, query),
  );
  if (query.trim()) found.sort((a, b) => compareTurkish(a.place, b.place));
  return found.map(({ id }) => id);
}
