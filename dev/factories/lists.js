import {getSharingFields} from '../../functions/shared/collections.js';
import {ORDER_STEP} from '../../src/domain/listOrder.js';
import {seedDocument, seedDocuments} from './documents.js';

/**
 * Seeds a list, which is private unless `circle` is given, and returns it with its `items`. Each of `items` holds an
 * item's fields, and can name an `author` other than the list's `owner`.
 */
export async function seedList({owner, circle, items = [], ...fields}) {
  const list = await seedDocument('lists', {
    userId: owner.id,
    ...getSharingFields(circle?.id),
    boundCircleId: circle?.id ?? null,
    type: 'checklist',
    title: 'Groceries',
    ...fields,
  });
  const itemDocuments = items.map(({author = owner, ...itemFields}, index) => ({
    userId: author.id,
    listId: list.id,
    text: `Item ${index + 1}`,
    done: false,
    order: (index + 1) * ORDER_STEP,
    ...itemFields,
  }));
  return {...list, items: await seedDocuments('listItems', itemDocuments)};
}
