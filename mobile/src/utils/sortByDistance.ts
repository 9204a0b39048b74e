import { distanceM, type LatLng } from '@evenway/core';

export function sortByDistance<Item>(
  items: readonly Item[],
  origin: LatLng,
  getPosition: (item: Item) => LatLng,
): Item[] {
  return items
    .map(item => ({ item, metres: distanceM(origin, getPosition(item)) }))
    .sort((first, second) => first.metres - second.metres)
    .map(({ item }) => item);
}
