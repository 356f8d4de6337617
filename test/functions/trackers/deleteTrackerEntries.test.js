import {
  readDocumentsWhere,
  seedDocument,
  updateDocument,
} from '../../../dev/factories/documents.js';
import {seedTracker, seedTrackerEntries} from '../../../dev/factories/trackers.js';
import {seedUser} from '../../../dev/factories/users.js';
import {firestore} from '../../../functions/common/admin.js';
import {WRITE_PAGE_SIZE} from '../../../functions/common/pagedWrites.js';
import {deleteEntriesOnTrackerDeleted} from '../../../functions/trackers/deleteTrackerEntries.js';
import {waitUntil} from '../../helpers/waitUntil.js';

async function seedTrackerWithEntries(owner, entryCount) {
  const tracker = await seedTracker({owner});
  await seedTrackerEntries(tracker, Array(entryCount).fill({note: 'Private'}));
  return tracker;
}

function readEntries(tracker) {
  return readDocumentsWhere('trackerEntries', 'trackerId', tracker.id);
}

async function deleteTrackerAndWait(tracker) {
  await seedDocument('trackers', {id: tracker.id, userId: tracker.userId, deleted: true});
  await waitUntil(async () => expect(await readEntries(tracker)).toEqual([]));
}

test('replaces more than a page of entries with tombstones', async () => {
  const owner = await seedUser();
  const entryCount = WRITE_PAGE_SIZE + 1;

  await deleteTrackerAndWait(await seedTrackerWithEntries(owner, entryCount));

  const tombstone = {
    id: expect.any(String),
    userId: owner.id,
    deleted: true,
    updatedAt: expect.anything(),
  };
  expect(await readDocumentsWhere('trackerEntries', 'userId', owner.id)).toEqual(
    Array(entryCount).fill(tombstone),
  );
});

test('keeps the entries of a tracker that was only archived', async () => {
  const tracker = await seedTrackerWithEntries(await seedUser(), 1);
  const ref = firestore.doc(`trackers/${tracker.id}`);
  const before = await ref.get();
  await updateDocument(ref.path, {archived: true});

  await deleteEntriesOnTrackerDeleted.run({data: {before, after: await ref.get()}});

  expect(await readEntries(tracker)).toHaveLength(1);
});
