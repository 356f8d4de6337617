import {array, number, object} from 'yup';
import {defineCallable} from '../common/callable.js';
import {editTimeSchema, writeFieldIfNewer} from '../common/editTimes.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {MAX_ITEM_BATCH_SIZE} from '../shared/lists.js';
import {writeListItems} from './listAccess.js';

const orderSchema = number().required().test('integer', Number.isSafeInteger);

const schema = object({
  listId: idSchema,
  items: array(object({id: idSchema, order: orderSchema}))
    .min(1)
    .max(MAX_ITEM_BATCH_SIZE)
    .required(),
  editTimeMs: editTimeSchema,
});

export const reorderListItems = defineCallable({schema}, async ({input, user}) => {
  const {listId, items, editTimeMs} = input;
  const ordersById = new Map(items.map(({id, order}) => [id, order]));
  const itemIds = [...ordersById.keys()];
  await writeListItems({listId, itemIds, userId: user.id}, (transaction, snapshot) =>
    writeFieldIfNewer(transaction, snapshot, {
      field: 'order',
      value: ordersById.get(snapshot.id),
      editTimeMs,
    }),
  );
});
