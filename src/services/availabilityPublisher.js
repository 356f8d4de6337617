// Busy times are derived from the calendar, so they bypass the outbox: a queued copy could be stale when it is sent.
import {doc, runTransaction, serverTimestamp} from 'firebase/firestore/lite';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import {selectAvailabilityFields, selectSharedAvailability} from '../store/availability.js';
import {selectIsOffline, selectUnsentCount} from '../store/syncStatus.js';
import {pickChangedFields} from '../utils/objects.js';
import {applyTimeout, getBackoffMs} from '../utils/timing.js';

const WRITE_TIMEOUT_MS = 20_000;

function hasFields(document, fields) {
  return isEmpty(pickChangedFields(document, fields));
}

/**
 * Writes `fields` if the server's document is still shared. `fieldUpdatedAt` stays as it is, so turning sharing off
 * wins over this write even if it was done earlier, offline.
 */
function writeIfShared({firestoreLite}, id, fields) {
  const reference = doc(firestoreLite, 'availability', id);
  async function updateDocument(transaction) {
    const stored = (await transaction.get(reference)).data();
    if (stored?.visibility === 'circle' && !hasFields(stored, fields)) {
      transaction.update(reference, {...fields, updatedAt: serverTimestamp()});
    }
  }
  return applyTimeout(
    runTransaction(firestoreLite, updateDocument, {maxAttempts: 1}),
    WRITE_TIMEOUT_MS,
  );
}

/** Returns a function that brings the user's shared records up to date, and resolves to false if it must be retried. */
export function createAvailabilityRefresh(session, {utcDate, timeZone}) {
  const publishedFieldsById = new Map();

  async function refreshRecord(record, fields) {
    // Devices in two zones can disagree, so each publishes a result once and ignores the other's write.
    const isPublished = record.rangeEnd && isEqual(publishedFieldsById.get(record.id), fields);
    if (!isPublished) {
      await writeIfShared(session.firebase, record.id, fields);
      publishedFieldsById.set(record.id, fields);
    }
  }

  return async function refreshAvailability() {
    const state = session.store.getState();
    const records = selectSharedAvailability(state);
    if (records.length === 0 || selectIsOffline(state) || selectUnsentCount(state) > 0) {
      return true;
    }
    if (!session.isSourceUpToDate('events', 'ownerId', session.userId)) {
      return false;
    }
    const fields = selectAvailabilityFields(state, utcDate, timeZone);
    const results = await Promise.allSettled(records.map(record => refreshRecord(record, fields)));
    return results.every(({status}) => status === 'fulfilled');
  };
}

/** Refreshes the shared records now and shortly after each change to the store. Returns a function that stops. */
export function startAvailabilityPublisher(session, options) {
  const refreshAvailability = createAvailabilityRefresh(session, options);
  let timer = null;
  let failureCount = 0;
  let isStopped = false;

  async function runRefresh() {
    const initialState = session.store.getState();
    failureCount = (await refreshAvailability()) ? 0 : failureCount + 1;
    timer = null;
    if (failureCount > 0 || session.store.getState() !== initialState) {
      scheduleRefresh();
    }
  }

  function scheduleRefresh() {
    if (!isStopped) {
      timer ??= setTimeout(runRefresh, getBackoffMs(failureCount + 1));
    }
  }

  scheduleRefresh();
  const unsubscribe = session.store.subscribe(scheduleRefresh);
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
