import {MINUTE_MS} from '../../functions/shared/dates.js';

export const PIN_LENGTH = 6;
const LOCK_TIMEOUT_MS = MINUTE_MS;

/** Advancing the phone's clock skips a delay, so the number of wrong PINs is limited too. */
const MAX_PIN_FAILURES = 15;

/** Indexed by the number of consecutive wrong PINs. The last value applies to every higher number. */
const PIN_DELAYS_MINUTES = [0, 0, 0, 0, 0, 0.5, 1, 5, 15, 60];

/** Returns the time until the next PIN is accepted: 0 for now, and Infinity once only a reset helps. */
export function getRemainingPinDelayMs({failureCount, failedAtMs}, nowMs) {
  if (failureCount >= MAX_PIN_FAILURES) {
    return Infinity;
  }
  const delayMs = (PIN_DELAYS_MINUTES[failureCount] ?? PIN_DELAYS_MINUTES.at(-1)) * MINUTE_MS;
  const elapsedMs = Math.max(nowMs - failedAtMs, 0);
  return Math.max(delayMs - elapsedMs, 0);
}

/** A clock that was set back counts as a timeout. */
export function hasLockTimedOut(backgroundedAtMs, nowMs) {
  return nowMs < backgroundedAtMs || nowMs - backgroundedAtMs >= LOCK_TIMEOUT_MS;
}
