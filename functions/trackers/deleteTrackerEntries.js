import {onDocumentUpdated} from 'firebase-functions/v2/firestore';
import {firestore} from '../common/admin.js';
import {writeTombstone} from '../common/documents.js';
import {writeQueryResults} from '../common/pagedWrites.js';

/** Runs on the server so that it includes entries which the deleting device has not received. */
export const deleteEntriesOnTrackerDeleted = onDocumentUpdated(
  {document: 'trackers/{trackerId}', retry: true},
  async ({data: {after}}) => {
    if (after.get('deleted')) {
      const entries = firestore.collection('trackerEntries').where('trackerId', '==', after.id);
      await writeQueryResults(entries, writeTombstone);
    }
  },
);
