const MIN_ORDER_GAP = 1e-6;

function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}

function getOrder(item) {
  return item.order ?? 0;
}

/** An album shows its newest image first. A collection follows `order`. */
export function sortAlbumItems(items, kind) {
  const compareItems =
    kind === 'collection'
      ? (first, second) => getOrder(first) - getOrder(second)
      : (first, second) => compareText(second.createdAt, first.createdAt);
  return [...items].sort(
    (first, second) => compareItems(first, second) || compareText(first.id, second.id),
  );
}

/** Returns an `order` after all of `items`. Its random part separates images that two members add at once. */
export function getNextOrder(items) {
  return items.reduce((max, item) => Math.max(max, getOrder(item)), 0) + 1 + Math.random();
}

/** Returns `{id, order}` for the items from `firstIndex` to `lastIndex`, evenly spaced between their neighbours. */
function distributeOrders(items, firstIndex, lastIndex) {
  const [previous, next] = [items[firstIndex - 1], items[lastIndex + 1]];
  const gapCount = lastIndex - firstIndex + 2;
  const minOrder = previous ? getOrder(previous) : getOrder(next ?? {}) - gapCount;
  const maxOrder = next ? getOrder(next) : minOrder + gapCount;
  return items.slice(firstIndex, lastIndex + 1).map(({id}, index) => ({
    id,
    order: minOrder + ((maxOrder - minOrder) * (index + 1)) / gapCount,
  }));
}

/** Returns the updates that move one of the sorted `items`. They touch only images of that item's owner. */
export function getMoveUpdates(items, fromIndex, toIndex) {
  const {ownerId} = items[fromIndex];
  const movedItems = items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]);
  const [previous, next] = [movedItems[toIndex - 1], movedItems[toIndex + 1]];
  if (!previous || !next || getOrder(next) - getOrder(previous) > MIN_ORDER_GAP) {
    return distributeOrders(movedItems, toIndex, toIndex);
  }
  // Each move halves a gap. Once it is used up, the owner's adjacent images are spread out too.
  let [firstIndex, lastIndex] = [toIndex, toIndex];
  while (movedItems[firstIndex - 1]?.ownerId === ownerId) {
    firstIndex -= 1;
  }
  while (movedItems[lastIndex + 1]?.ownerId === ownerId) {
    lastIndex += 1;
  }
  return distributeOrders(movedItems, firstIndex, lastIndex);
}
