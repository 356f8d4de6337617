// The emulator runs a query without its composite index, whereas production refuses it.
import {readFileSync} from 'node:fs';
import {OWNER_FIELDS, READER_QUERY_FIELDS} from '../../functions/shared/collections.js';

const {indexes, fieldOverrides} = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

function buildIndex(collectionGroup, fieldPaths, queryScope = 'COLLECTION') {
  const fields = fieldPaths.map(fieldPath => ({fieldPath, order: 'ASCENDING'}));
  return {collectionGroup, queryScope, fields};
}

test.each([
  ...Object.entries(OWNER_FIELDS).filter(
    ([collection]) => !['blocks', 'messages'].includes(collection),
  ),
  ...Object.entries(READER_QUERY_FIELDS),
  ['notifications', 'userId'],
  ['planRequests', 'circleId'],
])('the cursor query on %s by %s has an index', (collection, field) => {
  expect(indexes).toContainEqual(buildIndex(collection, [field, 'updatedAt']));
});

test.each(['proposals', 'responses'])('the cursor query on the group %s has an index', group => {
  expect(indexes).toContainEqual(buildIndex(group, ['circleId', 'updatedAt'], 'COLLECTION_GROUP'));
});

test.each([
  ['notifications', ['userId'], 'updatedAt'],
  ['messages', ['circleId'], 'updatedAt'],
  ['messages', ['circleId'], 'sentAt'],
  ['messages', ['circleId', 'senderId'], 'sentAt'],
])('the query on %s by %j and descending %s has an index', (collection, fields, orderField) => {
  const index = buildIndex(collection, fields);
  index.fields.push({fieldPath: orderField, order: 'DESCENDING'});

  expect(indexes).toContainEqual(index);
});

test.each([
  ['proposals', 'authorId'],
  ['responses', 'userId'],
])("the server's query on the group %s by %s has an index", (collectionGroup, fieldPath) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath,
    indexes: expect.arrayContaining([{order: 'ASCENDING', queryScope: 'COLLECTION_GROUP'}]),
  });
});

test("the query for a circle's events has an index", () => {
  expect(indexes).toContainEqual(buildIndex('events', ['circleId', 'visibility', 'lastEnd']));
});

test.each([
  ['planRequests', ['state', 'expiresAt']],
  ['planRequests', ['circleId', 'expiresAt']],
  ['invites', ['state', 'expiresAt']],
])("the server's query on %s by %j has an index", (collection, fields) => {
  expect(indexes).toContainEqual(buildIndex(collection, fields));
});

test.each(Object.keys(OWNER_FIELDS))('fieldUpdatedAt of %s is not indexed', collectionGroup => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'fieldUpdatedAt',
    indexes: [],
  });
});
