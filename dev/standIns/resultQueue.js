/** Backs a stand-in's `setNextResult`. Each result answers one call, and an Error makes that call reject. */
export function createResultQueue() {
  const results = [];
  return {
    setNextResult(result) {
      results.push(result);
    },

    /** Returns undefined when no result is set. */
    takeResult() {
      const result = results.shift();
      if (result instanceof Error) {
        throw result;
      }
      return result;
    },
  };
}
