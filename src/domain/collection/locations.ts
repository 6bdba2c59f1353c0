import type { Holding } from '../portfolio/portfolio';

export const MAX_LOCATION_LENGTH = 60;

/** The distinct locations, most recently used first. `holdings` must be oldest first. */
export function listRecentLocations(holdings: Holding[]): string[] {
  const locations = holdings.map(({ ownedItem }) => ownedItem.location).filter(Boolean);
  return [...new Set(locations.reverse())];
}
