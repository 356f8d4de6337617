// The emulator runs a query without its index, whereas production refuses it. A query here is
// `{name, collection, isCollectionGroup, equalityFields, orderFields, isDescending}`; a range counts as an order.
import {readFileSync} from 'node:fs';
import {OWNER_FIELDS} from '../../functions/shared/collections.js';
import {listAppQueries} from './support/appQueries.js';
import {listServerQueries} from './support/serverQueries.js';

const {indexes, fieldOverrides} = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const queries = [...listAppQueries(), ...listServerQueries()];

function buildIndex({collection, isCollectionGroup, equalityFields, orderFields, isDescending}) {
  return {
    collectionGroup: collection,
    queryScope: isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields: [
      ...equalityFields.map(fieldPath => ({fieldPath, order: 'ASCENDING'})),
      ...orderFields.map(fieldPath => ({
        fieldPath,
        order: isDescending ? 'DESCENDING' : 'ASCENDING',
      })),
    ],
  };
}

/** Firestore serves equality filters alone by merging single-field indexes. */
function needsCompositeIndex({equalityFields, orderFields}) {
  return orderFields.length > 0 && equalityFields.length + orderFields.length > 1;
}

/** Without an override, a field is indexed in its collection and not in its collection group. */
function hasSingleFieldIndex({collectionGroup, queryScope}, {fieldPath, order}) {
  const override = fieldOverrides.find(
    entry => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
  );
  return override
    ? override.indexes.some(index => index.order === order && index.queryScope === queryScope)
    : queryScope === 'COLLECTION';
}

test.each(queries.filter(needsCompositeIndex))('$name has its composite index', query => {
  expect(indexes).toContainEqual(buildIndex(query));
});

test.each(queries.filter(query => !needsCompositeIndex(query)))(
  '$name has its single-field indexes',
  query => {
    const index = buildIndex(query);

    expect(index.fields.filter(field => !hasSingleFieldIndex(index, field))).toEqual([]);
  },
);

test('a query with a range or an order names its collection in the same chain, so that it can be checked', () => {
  expect(queries.filter(query => query.orderFields.length > 0 && !query.collection)).toEqual([]);
});

test('every composite index serves a query', () => {
  expect(queries.map(buildIndex)).toEqual(expect.arrayContaining(indexes));
});

test.each(Object.keys(OWNER_FIELDS))('fieldUpdatedAt of %s is not indexed', collectionGroup => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'fieldUpdatedAt',
    indexes: [],
  });
});
