import {array, object} from 'yup';
import {defineCallable} from '../common/callable.js';
import {writeTombstone} from '../common/documents.js';
import {editTimeSchema, isNewerEdit} from '../common/editTimes.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {ITEM_CONTENT_FIELDS, MAX_ITEM_BATCH_SIZE} from '../shared/lists.js';
import {writeListItems} from './listAccess.js';

const schema = object({
  listId: idSchema,
  itemIds: array(idSchema).min(1).max(MAX_ITEM_BATCH_SIZE).required(),
  editTimeMs: editTimeSchema,
});

export const removeListItems = defineCallable({schema}, async ({input, user}) => {
  const {listId, itemIds, editTimeMs} = input;
  await writeListItems({listId, itemIds, userId: user.id}, (transaction, snapshot) => {
    if (ITEM_CONTENT_FIELDS.every(field => isNewerEdit(snapshot, field, editTimeMs))) {
      writeTombstone(transaction, snapshot);
    }
  });
});
