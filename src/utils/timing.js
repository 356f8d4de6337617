const MAX_BACKOFF_MS = 30_000;

/** Settles as `promise` does, or rejects with the code `timeout` after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_, reject) => {
    const error = Object.assign(new Error(`no result within ${timeoutMs} ms`), {code: 'timeout'});
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Returns the delay before the retry that follows `failureCount` consecutive failures. */
export function getBackoffMs(failureCount) {
  return Math.min(500 * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}
