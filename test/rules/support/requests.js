// Requests that the rules decide. Those on one document first put it into the state that they need.
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import {getFirestoreAs, removeDocument, seedDocument} from './environment.js';

export const CURSOR_CONSTRAINTS = [
  where('updatedAt', '>', new Date(0)),
  orderBy('updatedAt'),
  limit(1000),
];

export function getAs(caller, path) {
  return getDocFromServer(doc(getFirestoreAs(caller), path));
}

/** Writes the whole document, as the app does. A field that is `undefined` is left out. */
function setAs(caller, path, fields) {
  const firestore = getFirestoreAs(caller);
  const entries = Object.entries({updatedAt: serverTimestamp(), ...fields});
  const document = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
  return runTransaction(firestore, async transaction => {
    transaction.set(doc(firestore, path), document);
  });
}

export async function getStoredAs(caller, path, storedDocument) {
  await seedDocument(path, storedDocument);
  return getAs(caller, path);
}

export async function getMissingAs(caller, path) {
  await removeDocument(path);
  return getAs(caller, path);
}

export async function createAs(caller, path, document) {
  await removeDocument(path);
  return setAs(caller, path, document);
}

export async function replaceAs(caller, path, storedDocument, newDocument) {
  await seedDocument(path, storedDocument);
  return setAs(caller, path, newDocument);
}

export function updateAs(caller, path, storedDocument, changes) {
  return replaceAs(caller, path, storedDocument, {...storedDocument, ...changes});
}

export async function hardDeleteAs(caller, path, storedDocument) {
  await seedDocument(path, storedDocument);
  return deleteDoc(doc(getFirestoreAs(caller), path));
}

function buildQuery(source, valuesByField, constraints) {
  const filters = Object.entries(valuesByField).map(([field, value]) => where(field, '==', value));
  return query(source, ...filters, ...constraints);
}

export function listAs(caller, collectionPath, valuesByField, constraints = []) {
  const source = collection(getFirestoreAs(caller), collectionPath);
  return getDocsFromServer(buildQuery(source, valuesByField, constraints));
}

export function listGroupAs(caller, collectionId, valuesByField, constraints = []) {
  const source = collectionGroup(getFirestoreAs(caller), collectionId);
  return getDocsFromServer(buildQuery(source, valuesByField, constraints));
}

export function countAs(caller, collectionPath, valuesByField, constraints = []) {
  const source = collection(getFirestoreAs(caller), collectionPath);
  return getCountFromServer(buildQuery(source, valuesByField, constraints));
}
