import fc from 'fast-check';
import {getMoveUpdates, getNextOrder, sortAlbumItems} from '../../src/domain/albumOrder.js';

const listIds = items => items.map(({id}) => id);

function buildItems(ownerIds) {
  return ownerIds.map((ownerId, index) => ({id: `item${index}`, ownerId, order: index}));
}

function applyMove(items, fromIndex, toIndex) {
  const updates = getMoveUpdates(items, fromIndex, toIndex);
  const updatedItems = items.map(item => ({...item, ...updates.find(({id}) => id === item.id)}));
  return sortAlbumItems(updatedItems, 'collection');
}

test('an album lists its newest image first', () => {
  const items = [
    {id: 'older', order: 1, createdAt: '2027-01-01T10:00:00.000Z'},
    {id: 'recent', order: 2, createdAt: '2027-01-02T10:00:00.000Z'},
  ];

  expect(listIds(sortAlbumItems(items, 'album'))).toEqual(['recent', 'older']);
});

test('a new image follows every other in a collection', () => {
  expect(getNextOrder([{order: 7.5}, {order: -2}, {}])).toBeGreaterThan(7.5);
});

test('a move in a shared collection changes the position of that image alone', () => {
  const moves = fc.array(fc.tuple(fc.nat(4), fc.nat(4)), {maxLength: 15});

  const property = fc.property(moves, indexPairs => {
    let items = buildItems(['maya', 'tom', 'maya', 'maya', 'tom']);
    for (const [fromIndex, toIndex] of indexPairs) {
      const expectedIds = listIds(items);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
      items = applyMove(items, fromIndex, toIndex);
      expect(listIds(items)).toEqual(expectedIds);
    }
  });

  fc.assert(property, {seed: 5});
});

test('200 moves into the same gap all take effect', () => {
  let items = buildItems(['tom', 'maya', 'maya', 'tom']);

  for (let moveIndex = 0; moveIndex < 200; moveIndex += 1) {
    const expectedIds = listIds([items[0], items[2], items[1], items[3]]);
    items = applyMove(items, 2, 1);
    expect(listIds(items)).toEqual(expectedIds);
  }
});

test("a move between equal orders leaves other members' images unchanged", () => {
  const items = buildItems(['tom', 'maya', 'maya']).map(item => ({...item, order: 1}));

  expect(listIds(getMoveUpdates(items, 2, 1))).toEqual(['item2', 'item1']);
});
