import {doc, getDoc} from 'firebase/firestore/lite';
import {EXPORT_TIMEOUT_SECONDS} from '../../functions/shared/exports.js';
import {selectIsOffline, selectUnsentCount} from '../store/syncStatus.js';
import {selectLocalOnlyCount} from '../store/unsentChanges.js';
import {waitForState} from '../store/waitForState.js';
import {applyTimeout} from '../utils/timing.js';

// Longer than an undoable change waits in the outbox.
const OUTBOX_TIMEOUT_MS = 15_000;
const PAGE_TIMEOUT_MS = 120_000;

/**
 * Lets the outbox empty, then has the server collect the user's records. Resolves to
 * `{jobId, pageCounts, byteCount, unsentCount}`, where `unsentCount` counts the changes that the export lacks.
 */
export async function createExportJob(session) {
  await waitForState(
    session.store,
    state => selectUnsentCount(state) === 0 || selectIsOffline(state),
    OUTBOX_TIMEOUT_MS,
  );
  const unsentCount = selectLocalOnlyCount(session.store.getState());
  const timeoutMs = EXPORT_TIMEOUT_SECONDS * 1000;
  return {...(await session.callFunction('createExport', {}, {timeoutMs})), unsentCount};
}

/** Awaits `onPage(text, index)` for each page of `name`, which is `data` or `images`, until `signal` aborts. */
export async function readExportPages({firebase}, job, {name, signal, onPage}) {
  for (let index = 0; index < job.pageCounts[name] && !signal.aborted; index += 1) {
    const pageRef = doc(firebase.firestoreLite, `exportJobs/${job.jobId}/pages/${name}-${index}`);
    const snapshot = await applyTimeout(getDoc(pageRef), PAGE_TIMEOUT_MS);
    await onPage(snapshot.get('text'), index);
  }
}
