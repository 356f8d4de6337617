/** Resolves to true once `predicate(state)` holds, or to false after `timeoutMs`. */
export function waitForState(store, predicate, timeoutMs) {
  return new Promise(resolve => {
    const timer = setTimeout(() => settlePromise(false), timeoutMs);
    const unsubscribe = store.subscribe(checkState);

    function settlePromise(isSatisfied) {
      clearTimeout(timer);
      unsubscribe();
      resolve(isSatisfied);
    }

    function checkState() {
      if (predicate(store.getState())) {
        settlePromise(true);
      }
    }

    checkState();
  });
}
