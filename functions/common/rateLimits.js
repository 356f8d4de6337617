// Sliding-window rate limits. A limit is `{scope, windows}`, and each window is `{durationMs, maxCount}`.
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {firestore} from './admin.js';
import {createRefusal} from './callable.js';

export function getRateLimitRef(limit, subjectId) {
  return firestore.doc(`rateLimits/${limit.scope}_${subjectId}`);
}

function getNextAllowedTimeMs(attemptTimesMs, {durationMs, maxCount}) {
  return attemptTimesMs.length < maxCount ? 0 : attemptTimesMs.at(-maxCount) + durationMs;
}

/** Refuses the call if `subjectId` has reached `limit`. Otherwise returns an attempt, which `recordAttempt` counts. */
export async function checkRateLimit(transaction, limit, subjectId) {
  const snapshot = await transaction.get(getRateLimitRef(limit, subjectId));
  const earlierTimesMs = snapshot.get('attemptTimesMs') ?? [];
  const timeMs = Date.now();
  const allowedTimeMs = Math.max(
    ...limit.windows.map(window => getNextAllowedTimeMs(earlierTimesMs, window)),
  );
  if (allowedTimeMs > timeMs) {
    throw createRefusal('resource-exhausted', 'rate-limited', {
      retryAfterSeconds: Math.ceil((allowedTimeMs - timeMs) / 1000),
    });
  }
  return {ref: snapshot.ref, limit, subjectId, earlierTimesMs, timeMs};
}

export function recordAttempt(transaction, {ref, limit, subjectId, earlierTimesMs, timeMs}) {
  const retentionMs = Math.max(...limit.windows.map(window => window.durationMs));
  const retainedTimesMs = earlierTimesMs.filter(earlierMs => earlierMs > timeMs - retentionMs);
  transaction.set(ref, {
    subjectId,
    attemptTimesMs: [...retainedTimesMs, timeMs],
    expiresAt: Timestamp.fromMillis(timeMs + retentionMs),
  });
}

/** Reverts `recordAttempt`. */
export async function removeAttempt({ref, timeMs}) {
  await ref.update({attemptTimesMs: FieldValue.arrayRemove(timeMs)});
}
