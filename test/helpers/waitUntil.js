import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` until it stops throwing, and returns its result. Throws its last error after `timeoutMs`. */
export async function waitUntil(assertion, {timeoutMs = 30_000} = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadlineMs) {
        throw error;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
