const teardownCallbacks = [];

/** Runs `callback` after the current test. Callbacks run in reverse order of registration. */
export function addTeardown(callback) {
  teardownCallbacks.push(callback);
}

afterEach(async () => {
  while (teardownCallbacks.length > 0) {
    await teardownCallbacks.pop()();
  }
});
