import {boolean, object} from 'yup';
import {defineCallable} from '../common/callable.js';
import {editTimeSchema, writeFieldIfNewer} from '../common/editTimes.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {writeListItems} from './listAccess.js';

const schema = object({
  listId: idSchema,
  itemId: idSchema,
  done: boolean().required(),
  editTimeMs: editTimeSchema,
});

export const setListItemDone = defineCallable({schema}, async ({input, user}) => {
  const {listId, itemId, done, editTimeMs} = input;
  await writeListItems({listId, itemIds: [itemId], userId: user.id}, (transaction, snapshot) =>
    writeFieldIfNewer(transaction, snapshot, {field: 'done', value: done, editTimeMs}),
  );
});
