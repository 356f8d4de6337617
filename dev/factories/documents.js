// Factories write straight to the emulators, past the rules. Tests, the demo, screenshots and benchmarks share them.
import '../backend/environment.js';
import {firestore} from '../../functions/common/admin.js';
import {addUpdatedAt} from '../../functions/common/documents.js';

export function createDocumentId() {
  return firestore.collection('ids').doc().id;
}

/** Writes one document and returns its fields with its `id`. */
export async function seedDocument(collectionPath, {id = createDocumentId(), ...fields}) {
  await firestore
    .collection(collectionPath)
    .doc(id)
    .set({...addUpdatedAt({}), ...fields});
  return {...fields, id};
}

/** Writes many documents in batches and returns them with their IDs. */
export async function seedDocuments(collectionPath, documents) {
  const records = documents.map(document => ({id: createDocumentId(), ...document}));
  for (let index = 0; index < records.length; index += 500) {
    const batch = firestore.batch();
    for (const {id, ...fields} of records.slice(index, index + 500)) {
      batch.set(firestore.collection(collectionPath).doc(id), {...addUpdatedAt({}), ...fields});
    }
    await batch.commit();
  }
  return records;
}

/** Returns the stored document at `path`, tombstones included, or null. */
export async function readDocument(path) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.exists ? {...snapshot.data(), id: snapshot.id} : null;
}

export async function readDocumentsWhere(collectionPath, field, value) {
  const snapshot = await firestore.collection(collectionPath).where(field, '==', value).get();
  return snapshot.docs.map(document => ({...document.data(), id: document.id}));
}

export async function updateDocument(path, fields) {
  await firestore.doc(path).update(addUpdatedAt(fields));
}
