// A bucket is a persistent map of records by ID: a whole collection, or the records with one value of an indexed field.
import {Map as ImmutableMap} from 'immutable';
import {listBucketKeys} from './recordIndexes.js';

const EMPTY_BUCKET = ImmutableMap();

export function getBucket(buckets, key) {
  return buckets.get(key, EMPTY_BUCKET);
}

// In an interpreter, a bucket's iterator is slower than its `forEach`.
export function listBucketRecords(bucket) {
  const records = [];
  bucket.forEach(record => records.push(record));
  return records;
}

/** Each of `changes` is `{collection, id, previousRecord, record}`. */
export function updateBuckets(buckets, changes) {
  const changedBuckets = {};
  const getMutableBucket = key => (changedBuckets[key] ??= getBucket(buckets, key).asMutable());

  for (const {collection, id, previousRecord, record} of changes) {
    if (previousRecord) {
      listBucketKeys(collection, previousRecord).forEach(key => getMutableBucket(key).delete(id));
    }
    if (record) {
      listBucketKeys(collection, record).forEach(key => getMutableBucket(key).set(id, record));
    }
  }
  return buckets.merge(
    Object.entries(changedBuckets).map(([key, bucket]) => [key, bucket.asImmutable()]),
  );
}
