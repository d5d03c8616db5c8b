import type {Bounds} from '@lopin/domain/geo';
import Flatbush from 'flatbush';

/** Returns a search for the items whose box meets given bounds. */
export const indexByBounds = <Item extends {bounds: Bounds}>(
  items: Item[],
): ((bounds: Bounds) => Item[]) => {
  if (items.length === 0) {
    return () => [];
  }
  const tree = new Flatbush(items.length);
  for (const {bounds} of items) {
    tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  tree.finish();
  return ({west, south, east, north}) =>
    tree.search(west, south, east, north).map(index => items[index]!);
};
