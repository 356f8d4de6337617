import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import {readDocumentsWhere} from '../../../dev/factories/documents.js';
import {OWNER_FIELDS} from '../../../functions/shared/collections.js';
import {readStorageText} from '../../helpers/syncedDevice.js';
import {SIMULATED_COLLECTIONS} from './operations.js';

const COMPARED_FIELDS = ['title', 'body', 'start', 'end', 'visibility', 'circleId'];

/** Returns both users' documents, tombstones included, each with its `path` and `authorId`. */
export async function readServerDocuments({owner, member}) {
  const documents = [];
  for (const collection of SIMULATED_COLLECTIONS) {
    for (const {id: authorId} of [owner, member]) {
      const ownDocuments = await readDocumentsWhere(collection, OWNER_FIELDS[collection], authorId);
      documents.push(
        ...ownDocuments.map(document => ({
          ...document,
          authorId,
          path: `${collection}/${document.id}`,
        })),
      );
    }
  }
  return documents;
}

function canRead(simulation, user, document) {
  const isActiveMember = user === simulation.owner || simulation.isMemberActive;
  return document.authorId === user.id || (isActiveMember && document.visibility === 'circle');
}

function indexComparedFields(records) {
  return Object.fromEntries(records.map(record => [record.id, pick(record, COMPARED_FIELDS)]));
}

export function expectConvergence(simulation, documents, device) {
  const expectedRecords = documents.filter(
    document => !document.deleted && canRead(simulation, device.user, document),
  );
  expect(indexComparedFields(SIMULATED_COLLECTIONS.flatMap(device.listRecords))).toEqual(
    indexComparedFields(expectedRecords),
  );
}

export async function listLeakedPaths(simulation, documents, device) {
  const storageText = await readStorageText(device);
  return documents
    .filter(
      document => !canRead(simulation, device.user, document) && storageText.includes(document.id),
    )
    .map(({path}) => path);
}

export function listRestoredPaths({deletedPaths}, documents) {
  return documents
    .filter(({path, deleted}) => deletedPaths.has(path) && !deleted)
    .map(({path}) => path);
}

function hasNewestValues(document, edits) {
  return Object.values(groupBy(edits, 'field')).every(fieldEdits => {
    const newestTime = Math.max(...fieldEdits.map(({editTime}) => editTime));
    return fieldEdits.some(
      ({field, value, editTime}) => editTime === newestTime && document[field] === value,
    );
  });
}

function hasAllWriting(document, edits, documents) {
  const notes = [document, ...documents.filter(({conflictOfId}) => conflictOfId === document.id)];
  const storedMarkers = new Set(notes.flatMap(({body}) => body?.split(' ')));
  return edits
    .filter(({field}) => field === 'body')
    .every(({value}) => storedMarkers.has(value.split(' ').at(-1)));
}

/** Returns the undeleted documents that are missing, lack a field's newest edit, or lost text from their body. */
export function listPathsWithLostEdits({edits, deletedPaths}, documents) {
  return Object.entries(groupBy(edits, 'path'))
    .filter(([path, documentEdits]) => {
      const document = documents.find(candidate => candidate.path === path);
      const isComplete =
        document &&
        hasNewestValues(document, documentEdits) &&
        hasAllWriting(document, documentEdits, documents);
      return !isComplete && !deletedPaths.has(path);
    })
    .map(([path]) => path);
}
