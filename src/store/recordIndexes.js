import {addMonths, getMonthStart} from '../../functions/shared/dates.js';
import {isRepeating, isValidSpan} from '../domain/series.js';

/** The `month` index value of an event that can occur in any month: a series, a part split from one, or a very long event. */
export const ANY_MONTH = 'any';

const MAX_INDEXED_MONTHS = 12;

/** The fields by which `selectRecordsWhere` can look up each collection. Events also have `month`. */
const INDEXED_FIELDS = {
  albums: ['circleId'],
  availability: ['circleId'],
  events: ['circleId', 'sourceRequestId'],
  invites: ['circleId'],
  listItems: ['listId', 'assigneeId'],
  lists: ['circleId'],
  mediaItems: ['albumId'],
  memberships: ['circleId', 'userId'],
  notes: ['circleId'],
  planRequests: ['circleId', 'state'],
  proposals: ['requestId'],
  reminders: ['targetId', 'targetType'],
  responses: ['requestId'],
  trackerEntries: ['trackerId', 'date'],
};

/** Returns the UTC months, as `YYYY-MM`, that `event` touches. */
function listEventMonths(event) {
  if (isRepeating(event) || event.seriesId) {
    return [ANY_MONTH];
  }
  const months = [event.start.slice(0, 7)];
  while (months.at(-1) < event.end.slice(0, 7)) {
    if (months.length === MAX_INDEXED_MONTHS || !isValidSpan(event)) {
      return [ANY_MONTH];
    }
    months.push(addMonths(getMonthStart(months.at(-1)), 1).slice(0, 7));
  }
  return months;
}

export function getIndexKey(collection, field, value) {
  const isIndexed =
    INDEXED_FIELDS[collection]?.includes(field) || (collection === 'events' && field === 'month');
  if (!isIndexed) {
    throw new Error(`collection "${collection}" has no index on field "${field}"`);
  }
  return `${collection}/${field}/${value}`;
}

/** Returns the key of every bucket that holds `record`: its collection, and one per index value. */
export function listBucketKeys(collection, record) {
  const fieldKeys = (INDEXED_FIELDS[collection] ?? [])
    .filter(field => record[field])
    .map(field => getIndexKey(collection, field, record[field]));
  const months = collection === 'events' ? listEventMonths(record) : [];
  return [
    collection,
    ...fieldKeys,
    ...months.map(month => getIndexKey(collection, 'month', month)),
  ];
}
