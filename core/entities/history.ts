import { compareStrings } from '../collections';
import { getRowTime, type Entity } from './entity';

function getEntityTime(entity: Entity): string {
  return getRowTime(entity.type, entity) ?? '';
}

/** By the type's time field, then by creation. */
export function compareNewestFirst(left: Entity, right: Entity): number {
  return (
    compareStrings(getEntityTime(right), getEntityTime(left)) ||
    right.createdAt - left.createdAt ||
    compareStrings(left.id, right.id)
  );
}

function findFirstIndexBefore(newestFirst: readonly Entity[], time: string): number {
  let low = 0;
  let high = newestFirst.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const entity = newestFirst[middle];
    if (entity && getEntityTime(entity) < time) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The entities with `start <= time < end`. Bounds are dates or UTC instants, like the type's time field. */
export function sliceByTime<Item extends Entity>(
  newestFirst: readonly Item[],
  start: string,
  end: string,
): Item[] {
  return newestFirst.slice(findFirstIndexBefore(newestFirst, end), findFirstIndexBefore(newestFirst, start));
}
