/** The distance between the `order` values of appended items. It leaves room to move items between them. */
export const ORDER_STEP = 1024;

/** Two members who add an item at the same time pick the same `order`, so the ID breaks ties on every device. */
export function sortItems(items) {
  return [...items].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

/**
 * Moves the item at `fromIndex` of the sorted `items` to `toIndex`, and returns the items whose `order` must change,
 * with their new values. That is the moved item alone, unless its new neighbours have no integer between them.
 */
export function computeMovedItems(items, fromIndex, toIndex) {
  if (fromIndex === toIndex) {
    return [];
  }
  const otherItems = items.filter((_, index) => index !== fromIndex);
  const lowerOrder = otherItems[toIndex - 1]?.order ?? otherItems[0].order - 2 * ORDER_STEP;
  const movedItems = [items[fromIndex]];
  let step = ORDER_STEP;
  for (const nextItem of otherItems.slice(toIndex)) {
    const availableStep = Math.floor((nextItem.order - lowerOrder) / (movedItems.length + 1));
    if (availableStep >= 1) {
      step = availableStep;
      break;
    }
    movedItems.push(nextItem);
  }
  return movedItems.map((item, index) => ({...item, order: lowerOrder + (index + 1) * step}));
}

/** Returns the index that the row at `fromIndex` takes after a vertical drag of `distance` over rows of `rowHeights`. */
export function findDropIndex(rowHeights, fromIndex, distance) {
  const direction = distance < 0 ? -1 : 1;
  let remainingDistance = Math.abs(distance);
  let index = fromIndex;
  while (remainingDistance > (rowHeights[index + direction] ?? Infinity) / 2) {
    index += direction;
    remainingDistance -= rowHeights[index];
  }
  return index;
}
