// `steps` is a generator that yields its completed fraction after each small unit of work, and returns its result.

const TIME_SLICE_MS = 24;

export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** As `runSteps`, but lets the app render and take input between time slices. Resolves to null if `signal` aborts. */
export async function runStepsAsync(steps, {signal, onProgress} = {}) {
  let sliceStartMs = Date.now();
  while (!signal?.aborted) {
    const {done, value} = steps.next();
    if (done) {
      return value;
    }
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(value);
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  return null;
}
