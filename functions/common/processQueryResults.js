/**
 * Awaits `processDocument(snapshot)` for each result of `query`, and throws the failures together afterwards. A document
 * that fails in every run of a schedule would otherwise block those after it for ever.
 */
export async function processQueryResults(query, processDocument, {concurrency = 1} = {}) {
  const {docs} = await query.get();
  const errors = [];

  async function tryProcessDocument(snapshot) {
    try {
      await processDocument(snapshot);
    } catch (cause) {
      errors.push(new Error(`cannot process document "${snapshot.ref.path}"`, {cause}));
    }
  }

  for (let index = 0; index < docs.length; index += concurrency) {
    await Promise.all(docs.slice(index, index + concurrency).map(tryProcessDocument));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${docs.length} documents failed`);
  }
}
