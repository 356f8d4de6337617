import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {editTimeSchema, writeFieldIfNewer} from '../common/editTimes.js';
import {writeQueryResults} from '../common/pagedWrites.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {requireListAccess} from './listAccess.js';

const schema = object({listId: idSchema, editTimeMs: editTimeSchema});

export const resetList = defineCallable({schema}, async ({input: {listId, editTimeMs}, user}) => {
  const canChangeItem = await firestore.runTransaction(transaction =>
    requireListAccess(transaction, listId, user.id),
  );
  const itemsQuery = firestore.collection('listItems').where('listId', '==', listId);
  // Open items get the edit time too, so that an older tick that arrives later loses.
  await writeQueryResults(itemsQuery, (transaction, snapshot) => {
    if (canChangeItem(snapshot)) {
      writeFieldIfNewer(transaction, snapshot, {field: 'done', value: false, editTimeMs});
    }
  });
});
