// Listeners whose server snapshot is the whole content of their source. A snapshot from the SDK's cache removes
// nothing, because an offline start emits an empty one.
import * as sdk from 'firebase/firestore';
import {buildSourceQuery} from './queries.js';
import {toServerDocument} from './versions.js';

export function listChangedDocuments(collection, querySnapshot) {
  return querySnapshot
    .docChanges()
    .filter(change => change.type !== 'removed')
    .map(change => toServerDocument(collection, change.doc));
}

export function listenToDocument({firebase, source, onUpdate, onError}) {
  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) {
      const documents = snapshot.exists() ? [toServerDocument(source.collection, snapshot)] : [];
      onUpdate({documents, currentIds: documents.map(({id}) => id), cursor: {}});
    }
  }

  const reference = sdk.doc(firebase.firestore, source.collection, source.value);
  return sdk.onSnapshot(reference, {includeMetadataChanges: true}, handleSnapshot, onError);
}

export function listenToQuery({firebase, source, onUpdate, onError}) {
  function handleSnapshot(snapshot) {
    const documents = listChangedDocuments(source.collection, snapshot);
    if (snapshot.metadata.fromCache) {
      onUpdate({documents});
    } else {
      onUpdate({documents, currentIds: snapshot.docs.map(({id}) => id), cursor: {}});
    }
  }

  const query = buildSourceQuery({sdk, database: firebase.firestore, source});
  return sdk.onSnapshot(query, {includeMetadataChanges: true}, handleSnapshot, onError);
}
