// A change is `{collection, id, type, fields, editTimes, baseEditTimes}`, where `type` is create, update or delete.
// `applyChange` is the one merge function: the device and the server transaction both use it.
import {buildTombstone, getNextEditTime} from '../../functions/shared/collections.js';
import {createId} from '../utils/ids.js';
import {pickChangedFields} from '../utils/objects.js';

const SHARING_FIELDS = ['visibility', 'circleId'];

/** Fields that are valid only together, so one edit wins or loses all of them. */
const FIELD_GROUPS = {
  albums: [SHARING_FIELDS],
  availability: [[...SHARING_FIELDS, 'busyIntervals', 'rangeEnd', 'computedAt']],
  events: [
    SHARING_FIELDS,
    ['start', 'end', 'allDay', 'timeZone', 'rrule', 'rdates', 'lastEnd'],
    ['place', 'lat', 'lng'],
  ],
  lists: [SHARING_FIELDS],
  notes: [SHARING_FIELDS],
  trackers: [['target', 'period']],
  users: [['defaultVisibility', 'defaultCircleId']],
};

/** Map fields whose entries merge separately. A change names an entry as `field/key`. */
const MAP_FIELDS = ['exceptions'];

export function getDocumentPath({collection, id}) {
  return `${collection}/${id}`;
}

function getFieldGroup(collection, field) {
  return FIELD_GROUPS[collection]?.find(group => group.includes(field)) ?? [field];
}

function getEditTime(document, field) {
  return document?.fieldUpdatedAt?.[field] ?? 0;
}

function diffMapEntries(field, previousMap, nextMap) {
  const removedEntries = Object.fromEntries(Object.keys(previousMap).map(key => [key, null]));
  const changedEntries = pickChangedFields(previousMap, {...removedEntries, ...nextMap});
  return Object.entries(changedEntries).map(([key, value]) => [`${field}/${key}`, value]);
}

/** Returns the part of `fields` that differs from `record`, with each touched group completed from `record`. */
export function diffFields(collection, record, fields) {
  const nextRecord = {...record, ...fields};
  const entries = Object.keys(pickChangedFields(record, fields)).flatMap(field =>
    MAP_FIELDS.includes(field)
      ? diffMapEntries(field, record[field] ?? {}, fields[field] ?? {})
      : getFieldGroup(collection, field).map(name => [name, nextRecord[name] ?? null]),
  );
  return Object.fromEntries(entries);
}

/** Builds a create or update that wins over `record`, the version that the user saw, whatever the device's clock. */
export function buildFieldChange({collection, id, type, fields, record, nowMs}) {
  const editTimes = {};
  const baseEditTimes = {};
  for (const field of Object.keys(fields)) {
    editTimes[field] = getNextEditTime(record, getFieldGroup(collection, field), nowMs);
    baseEditTimes[field] = getEditTime(record, field);
  }
  return {changeId: createId(), collection, id, type, fields, editTimes, baseEditTimes};
}

function setField(document, field, value) {
  const [name, mapKey] = field.split('/');
  if (mapKey === undefined) {
    document[name] = value ?? null;
    return;
  }
  document[name] = {...document[name], [mapKey]: value};
  if (value === null) {
    delete document[name][mapKey];
  }
}

/**
 * Returns `document` (null if missing) after `change`, or the same object if nothing in `change` is newer. A change
 * without `editTimes` predicts a callable's effect, and always applies.
 */
export function applyChange(document, {collection, type, fields, editTimes}) {
  if (document?.deleted || (!document && type === 'update')) {
    return document;
  }
  if (type === 'delete') {
    return buildTombstone(collection, document ?? fields ?? {});
  }
  const newerFields = Object.keys(fields).filter(
    field =>
      !editTimes ||
      getFieldGroup(collection, field).every(
        name => editTimes[field] > getEditTime(document, name),
      ),
  );
  if (newerFields.length === 0) {
    return document;
  }
  const mergedDocument = {...document, fieldUpdatedAt: {...document?.fieldUpdatedAt}};
  for (const field of newerFields) {
    setField(mergedDocument, field, fields[field]);
    if (editTimes) {
      mergedDocument.fieldUpdatedAt[field] = editTimes[field];
    }
  }
  return mergedDocument;
}

/**
 * Returns one change with the effect of `first` and then `second`, or null if they must stay apart. They do when
 * another device's edit came between them, because `first` may then hold text that would otherwise be lost.
 */
export function combineChanges(first, second) {
  if (first.type === 'delete' || second.type !== 'update') {
    return null;
  }
  const isConsecutive = Object.keys(second.fields).every(
    field => !(field in first.fields) || second.baseEditTimes[field] === first.editTimes[field],
  );
  if (!isConsecutive) {
    return null;
  }
  return {
    ...first,
    fields: {...first.fields, ...second.fields},
    editTimes: {...first.editTimes, ...second.editTimes},
    baseEditTimes: {...second.baseEditTimes, ...first.baseEditTimes},
  };
}
