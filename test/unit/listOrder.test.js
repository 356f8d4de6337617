import fc from 'fast-check';
import {computeMovedItems, findDropIndex, sortItems} from '../../src/domain/listOrder.js';

function buildItems(orders) {
  return sortItems(orders.map((order, index) => ({id: `item${index}`, order})));
}

test('a move gives the requested sequence, also among equal and adjacent orders', () => {
  const ordersArbitrary = fc.array(fc.integer({min: -3, max: 9}), {minLength: 1, maxLength: 12});
  const property = fc.property(ordersArbitrary, fc.nat(), fc.nat(), (orders, from, to) => {
    const items = buildItems(orders);
    const [fromIndex, toIndex] = [from % items.length, to % items.length];
    const expectedIds = items.map(({id}) => id);
    expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

    const movedItems = computeMovedItems(items, fromIndex, toIndex);

    const nextItems = items.map(item => movedItems.find(({id}) => id === item.id) ?? item);
    expect(sortItems(nextItems).map(({id}) => id)).toEqual(expectedIds);
    expect(movedItems.every(({order}) => Number.isInteger(order))).toBe(true);
  });
  fc.assert(property, {seed: 4, numRuns: 500});
});

test('a move between spaced items changes only the moved item', () => {
  expect(computeMovedItems(buildItems([100, 200, 300]), 2, 1)).toEqual([{id: 'item2', order: 150}]);
});

test.each([
  [0, 1],
  [50, 1],
  [51, 2],
  [126, 3],
  [9_000, 3],
  [-25, 1],
  [-26, 0],
  [-9_000, 0],
])('a drag of %d from index 1 drops at index %d', (distance, expectedIndex) => {
  expect(findDropIndex([50, 50, 100, 50], 1, distance)).toBe(expectedIndex);
});
