import {Timestamp} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {firestore} from '../common/admin.js';
import {processQueryResults} from '../common/processQueryResults.js';
import {HOUR_MS} from '../shared/dates.js';

// A UTF-16 code unit takes at most three bytes, and a document holds 1 MiB.
const PAGE_LENGTH = 300_000;
const EXPORT_LIFETIME_MS = HOUR_MS;

/**
 * Stores the concatenation of `texts`, an iterable or async iterable, as the pages `{name}-0`, `{name}-1` and so on.
 * Returns `{pageCount, byteCount}`.
 */
export async function writePages({jobRef, userId, name}, texts) {
  const totals = {pageCount: 0, byteCount: 0};
  let unwrittenText = '';

  async function writeNextPage() {
    const candidate = unwrittenText.slice(0, PAGE_LENGTH);
    // Half of a surrogate pair cannot be stored.
    const text = candidate.isWellFormed() ? candidate : candidate.slice(0, -1);
    await jobRef.collection('pages').doc(`${name}-${totals.pageCount}`).set({userId, text});
    unwrittenText = unwrittenText.slice(text.length);
    totals.pageCount += 1;
    totals.byteCount += Buffer.byteLength(text);
  }

  for await (const text of texts) {
    unwrittenText += text;
    while (unwrittenText.length > PAGE_LENGTH) {
      await writeNextPage();
    }
  }
  await writeNextPage();
  return totals;
}

/** Deletes each job after its pages, so that a later run finds what an interrupted one left. */
export function deleteExportJobs(query) {
  return processQueryResults(query.select(), async ({ref}) => {
    const pageRefs = await ref.collection('pages').listDocuments();
    await Promise.all(pageRefs.map(pageRef => pageRef.delete()));
    await ref.delete();
  });
}

export function deleteExpiredExports() {
  const cutoff = Timestamp.fromMillis(Date.now() - EXPORT_LIFETIME_MS);
  return deleteExportJobs(firestore.collection('exportJobs').where('createdAt', '<=', cutoff));
}

export const deleteExpiredExportsOnSchedule = onSchedule(
  {schedule: 'every 60 minutes', timeoutSeconds: 540},
  deleteExpiredExports,
);
