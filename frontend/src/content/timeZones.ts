import { matchesSearch } from '@aile-panosu/core';
import zones from './zonePlaces.json';

// Hermes cannot list the time zones, and their ids are English. `also` holds more words to search by.

const cityIn = (id: string): string => id.replace(/^.*\//, '').replaceAll('_', ' ');

export function placeOfZone(id: string): string {
  return zones.find((zone) => zone.id === id)?.place ?? cityIn(id);
}

export function findZones(query: string): string[] {
  return zones
    .filter(({ id, place, also = '' }) => matchesSearch(`${place} ${also} ${cityIn(id)}`, query))
    .map(({ id }) => id);
}
