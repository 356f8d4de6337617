import {getSharingFields} from '../shared/collections.js';
import {buildFieldUpdate} from './documents.js';

/** By collection, the fields that have no meaning outside the circle. */
const CLEARED_FIELDS = {
  events: {sourceRequestId: null},
  availability: {busyIntervals: [], rangeEnd: null, computedAt: null},
};

/** Makes the document of `snapshot` private to its owner. A plan's event becomes an ordinary event. */
export function unshareDocument(transaction, snapshot) {
  const fields = {...getSharingFields(null), ...CLEARED_FIELDS[snapshot.ref.parent.id]};
  transaction.update(snapshot.ref, buildFieldUpdate(snapshot, fields));
}
