import chunk from 'lodash/chunk.js';
import {getSharingFields} from '../../functions/shared/collections.js';
import {assertImportSize, decodeIcsFile, parseIcsCalendarInSteps} from '../domain/icsImport.js';
import {ICS_MIME_TYPE} from '../domain/icsExport.js';
import {diffImportInSteps, getImportedCircleId} from '../domain/importDiff.js';
import {selectCircles} from '../store/circles.js';
import {selectRecord} from '../store/records.js';
import {createReasonError} from '../utils/errors.js';
import {runStepsAsync} from '../utils/steps.js';
import {waitForOwnEvents} from './ownEvents.js';

/** Some Android providers do not know the type of an .ics file. */
const PICKER_MIME_TYPES = [ICS_MIME_TYPE, 'application/octet-stream'];
const WRITE_BATCH_SIZE = 50;
const WRITE_OPTIONS = {isBulk: true};

/** The fields that a file decides. Sharing is not among them. */
const IMPORTED_FIELDS = [
  ...['title', 'place', 'lat', 'lng', 'note', 'isFree'],
  ...['start', 'end', 'allDay', 'timeZone', 'rrule', 'rdates', 'exceptions', 'lastEnd'],
];

function pickImportedFields(event) {
  return Object.fromEntries(IMPORTED_FIELDS.map(name => [name, event[name] ?? null]));
}

/** Lets the user pick a file. Resolves to its `{name, text}`, or to null if they cancel. */
export async function pickCalendarFile({documentPicker, fileSystem}) {
  const file = await documentPicker.pickFile({mimeTypes: PICKER_MIME_TYPES});
  if (file.status !== 'success') {
    return null;
  }
  try {
    assertImportSize(file.byteCount);
    return {name: file.name, text: decodeIcsFile(await fileSystem.readByteString(file.path))};
  } finally {
    await fileSystem.removePath(file.path);
  }
}

/**
 * Resolves to what importing `text` would change, as `diffImportInSteps` returns it, or to null if `signal` aborts.
 * `parseOptions` are those of `parseIcsCalendar`.
 */
export async function previewImport(session, text, {signal, onProgress, ...parseOptions}) {
  const calendar = await runStepsAsync(parseIcsCalendarInSteps(text, parseOptions), {
    signal,
    onProgress,
  });
  if (!calendar) {
    return null;
  }
  if (calendar.events.length + calendar.skippedEntries.length === 0) {
    throw createReasonError('ics-empty');
  }
  const ownEvents = await waitForOwnEvents(session);
  const activeCircleIds = selectCircles(session.store.getState()).map(({id}) => id);
  return runStepsAsync(diffImportInSteps(calendar, {ownEvents, activeCircleIds}), {signal});
}

/** Makes the given changes, and returns the ones that reverse its additions and updates. */
function* writeEventsInSteps(session, {additions = [], updates, deletedIds = [], circleId}) {
  const reversal = {updates: [], deletedIds: []};
  const totalCount = additions.length + updates.length + deletedIds.length;
  let writtenCount = 0;

  function* writeInBatches(items, writeBatch) {
    for (const batch of chunk(items, WRITE_BATCH_SIZE)) {
      writeBatch(batch);
      writtenCount += batch.length;
      yield writtenCount / totalCount;
    }
  }

  yield* writeInBatches(deletedIds, ids => session.deleteRecords('events', ids, WRITE_OPTIONS));
  yield* writeInBatches(updates, events => {
    const state = session.store.getState();
    reversal.updates.push(
      ...events.map(({id}) => selectRecord(state, 'events', id)).filter(Boolean),
    );
    session.updateRecords(
      'events',
      events.map(event => ({...pickImportedFields(event), id: event.id})),
      WRITE_OPTIONS,
    );
  });
  yield* writeInBatches(additions, events => {
    const fieldsList = events.map(event => ({
      ...pickImportedFields(event),
      ...getSharingFields(getImportedCircleId(event, circleId)),
      importUid: event.importUid,
    }));
    reversal.deletedIds.push(...session.createRecords('events', fieldsList, WRITE_OPTIONS));
  });
  return reversal;
}

/**
 * Saves a diff of `previewImport`, sharing its additions with `circleId` unless that is null. Resolves to the argument
 * of `undoImport` once everything is stored on the phone; the outbox sends it from there.
 */
export async function applyImport(session, {additions, updates}, {circleId, onProgress}) {
  const steps = writeEventsInSteps(session, {additions, updates, circleId});
  const reversal = await runStepsAsync(steps, {onProgress});
  await session.flushCache();
  return reversal;
}

/** Deletes the events that an import added, and restores those that it updated. */
export async function undoImport(session, reversal, {onProgress} = {}) {
  await runStepsAsync(writeEventsInSteps(session, reversal), {onProgress});
}
