// A document's version is its `updatedAt` in microseconds, which is exact in a JavaScript number.

const MICROSECONDS_PER_SECOND = 1_000_000;

export function getVersion(data) {
  const timestamp = data?.updatedAt;
  return timestamp
    ? timestamp.seconds * MICROSECONDS_PER_SECOND + Math.floor(timestamp.nanoseconds / 1000)
    : 0;
}

/** Converts `version` to the `Timestamp` class of `sdk`, the full or the lite Firestore module. */
export function toTimestamp(sdk, version) {
  return new sdk.Timestamp(
    Math.floor(version / MICROSECONDS_PER_SECOND),
    (version % MICROSECONDS_PER_SECOND) * 1000,
  );
}

/** Replaces the Firestore timestamps in `data` with epoch milliseconds, so that it can be stored as JSON. */
export function toPlainData(data) {
  const plainData = {};
  for (const [field, value] of Object.entries(data)) {
    plainData[field] = typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value;
  }
  return plainData;
}

export function toServerDocument(collection, snapshot) {
  const data = snapshot.data();
  return {collection, id: snapshot.id, version: getVersion(data), data: toPlainData(data)};
}
