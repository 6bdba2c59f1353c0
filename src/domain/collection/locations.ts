import type { Holding } from '../portfolio/portfolio';

export const MAX_LOCATION_LENGTH = 60;

/** The locations of `holdings`, which are oldest record first, in the order of newest use. */
export function listRecentLocations(holdings: Holding[]): string[] {
  const locations = holdings.map(({ ownedItem }) => ownedItem.location).filter(Boolean);
  return [...new Set(locations.reverse())];
}
