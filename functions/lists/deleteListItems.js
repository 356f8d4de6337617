import {onDocumentUpdated} from 'firebase-functions/v2/firestore';
import {firestore} from '../common/admin.js';
import {writeTombstone} from '../common/documents.js';
import {writeQueryResults} from '../common/pagedWrites.js';

/** Deletes every member's items when their list becomes a tombstone. */
export const deleteItemsOnListUpdated = onDocumentUpdated(
  {document: 'lists/{listId}', retry: true},
  async ({data: {after}}) => {
    if (after.get('deleted')) {
      const itemsQuery = firestore.collection('listItems').where('listId', '==', after.id);
      await writeQueryResults(itemsQuery, writeTombstone);
    }
  },
);
