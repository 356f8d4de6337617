// List calls and answers wait in a device's outbox, so they can arrive late or twice. Each carries its edit time.
import {number} from 'yup';
import {addUpdatedAt} from './documents.js';

export const editTimeSchema = number().integer().positive().max(Number.MAX_SAFE_INTEGER).required();

export function isNewerEdit(snapshot, field, editTimeMs) {
  return editTimeMs > (snapshot.get(`fieldUpdatedAt.${field}`) ?? 0);
}

/** Sets `field` to `value`, unless its stored edit time is `editTimeMs` or later. */
export function writeFieldIfNewer(transaction, snapshot, {field, value, editTimeMs}) {
  if (isNewerEdit(snapshot, field, editTimeMs)) {
    transaction.update(
      snapshot.ref,
      addUpdatedAt({[field]: value, [`fieldUpdatedAt.${field}`]: editTimeMs}),
    );
  }
}
