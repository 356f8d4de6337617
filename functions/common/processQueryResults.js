/**
 * Awaits `processDocument(snapshot)` for each result of `query`, and throws the failures together afterwards. A document
 * that fails in every run of a schedule would otherwise block those after it for ever.
 */
export async function processQueryResults(query, processDocument) {
  const {docs} = await query.get();
  const errors = [];
  for (const snapshot of docs) {
    try {
      await processDocument(snapshot);
    } catch (cause) {
      errors.push(new Error(`cannot process document "${snapshot.ref.path}"`, {cause}));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${docs.length} documents failed`);
  }
}
