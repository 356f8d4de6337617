/**
 * Returns `addRequest(request)`, which resolves to that request's result. Requests made within `delayMs`, or while a
 * batch is in flight, are sent together. `sendBatch(requests)` resolves to their results in the same order.
 */
export function createBatcher({sendBatch, maxBatchSize, delayMs}) {
  const queue = [];
  let isScheduled = false;

  async function drainQueue() {
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      try {
        const results = await sendBatch(batch.map(({request}) => request));
        batch.forEach(({resolve}, index) => resolve(results[index]));
      } catch (error) {
        batch.forEach(({reject}) => reject(error));
      }
    }
    isScheduled = false;
  }

  return function addRequest(request) {
    if (!isScheduled) {
      isScheduled = true;
      setTimeout(drainQueue, delayMs);
    }
    return new Promise((resolve, reject) => queue.push({request, resolve, reject}));
  };
}
