import {assertSucceeds} from '@firebase/rules-unit-testing';
import {doc, runTransaction, serverTimestamp} from 'firebase/firestore';
import {MAX_NOTE_BODY_LENGTH, MAX_TITLE_LENGTH} from '../../functions/shared/limits.js';
import {getFirestoreAs, seedDocument} from './support/environment.js';
import {
  BOOLEAN_CASES,
  buildEnumCases,
  buildTextCases,
  DATE_CASES,
  ID_CASES,
  makeOptional,
  testFields,
} from './support/fieldTests.js';
import {OWNER, PRIVATE, SHARED} from './support/fixtures.js';
import {
  testOwnerWrites,
  testPrivateReads,
  testTombstones,
  testUnreservedIds,
} from './support/ownerTests.js';
import {createAs} from './support/requests.js';
import {testSharing} from './support/sharingTests.js';

function buildNote(userId) {
  return {userId, ...PRIVATE, type: 'note', title: 'Gifts', body: 'A record'};
}

describe('notes', () => {
  const options = {collection: 'notes', buildDocument: buildNote};
  testOwnerWrites(options);
  testPrivateReads(options);
  testTombstones(options);
  testUnreservedIds(options);
  testSharing(options);

  testFields(fields => createAs(OWNER, 'notes/note1', {...buildNote(OWNER), ...fields}), {
    type: buildEnumCases(['diary', 'idea', 'note']),
    title: buildTextCases(0, MAX_TITLE_LENGTH),
    body: buildTextCases(0, MAX_NOTE_BODY_LENGTH),
    entryDate: makeOptional(DATE_CASES),
    pinned: makeOptional(BOOLEAN_CASES),
    conflictOfId: makeOptional(ID_CASES),
  });

  test('one transaction can update a shared note and create its conflict copy', async () => {
    const note = {...buildNote(OWNER), ...SHARED, updatedAt: serverTimestamp()};
    await seedDocument('notes/note2', note);
    const firestore = getFirestoreAs(OWNER);
    const noteRef = doc(firestore, 'notes/note2');
    const copyRef = doc(firestore, 'notes/note2-conflict');

    const commit = runTransaction(firestore, async transaction => {
      await transaction.get(noteRef);
      await transaction.get(copyRef);
      transaction.set(noteRef, {...note, body: 'A book'});
      transaction.set(copyRef, {...note, ...PRIVATE, conflictOfId: 'note2'});
    });

    await assertSucceeds(commit);
  });
});
