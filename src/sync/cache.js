import chunk from 'lodash/chunk.js';

const SCHEMA_VERSION = 1;
const SECTIONS = ['documents', 'cursors', 'outbox', 'localValues'];
// Older Android versions allow 999 SQL variables in one statement.
const MAX_BATCH_SIZE = 500;
const WRITE_RETRY_MS = 3_000;

/**
 * One user's data in AsyncStorage, one JSON value per key. Writes are batched, run one at a time, and stay queued
 * while storage fails. `onWriteResult` receives whether the last batch succeeded.
 */
export function createCache({storage, userId, onWriteResult}) {
  const keyPrefix = `cache/v${SCHEMA_VERSION}/${userId}/`;
  const queuedWrites = new Map();
  let lastFlush = Promise.resolve();
  let isFlushScheduled = false;
  let isClosed = false;
  let retryTimer;

  async function listKeys(sections) {
    const keys = await storage.getAllKeys();
    return sections.flatMap(section =>
      keys.filter(key => key.startsWith(`${keyPrefix}${section}/`)),
    );
  }

  /** Returns each section's values by name, and `unreadableSections`, where a value could not be parsed. */
  async function loadSections() {
    const sections = Object.fromEntries(SECTIONS.map(section => [section, {}]));
    const unreadableSections = new Set();
    const keyBatches = chunk(await listKeys(SECTIONS), MAX_BATCH_SIZE);
    for (const batch of await Promise.all(keyBatches.map(keys => storage.getMany(keys)))) {
      for (const [key, json] of Object.entries(batch)) {
        const separatorIndex = key.indexOf('/', keyPrefix.length);
        const section = key.slice(keyPrefix.length, separatorIndex);
        const name = key.slice(separatorIndex + 1);
        try {
          sections[section][name] = JSON.parse(json);
        } catch {
          unreadableSections.add(section);
          writeValue(section, name, null);
        }
      }
    }
    return {...sections, unreadableSections};
  }

  // Values are set before any is removed, so a crash cannot lose both an outbox entry and its acknowledged document.
  async function writeQueuedValues() {
    const writes = [...queuedWrites];
    for (const batch of chunk(
      writes.filter(([, value]) => value !== null),
      MAX_BATCH_SIZE,
    )) {
      await storage.setMany(
        Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])),
      );
    }
    for (const batch of chunk(
      writes.filter(([, value]) => value === null),
      MAX_BATCH_SIZE,
    )) {
      await storage.removeMany(batch.map(([key]) => key));
    }
    for (const [key, value] of writes) {
      if (queuedWrites.get(key) === value) {
        queuedWrites.delete(key);
      }
    }
  }

  /** Resolves when the values queued so far are written, or the attempt has failed and a retry is scheduled. */
  function flushWrites() {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      lastFlush = lastFlush.then(async () => {
        isFlushScheduled = false;
        clearTimeout(retryTimer);
        try {
          await writeQueuedValues();
          onWriteResult(true);
        } catch {
          onWriteResult(false);
          retryTimer = setTimeout(flushWrites, WRITE_RETRY_MS);
        }
      });
    }
    return lastFlush;
  }

  /** Queues a write. A null `value` removes the key. */
  function writeValue(section, name, value) {
    if (isClosed) {
      return;
    }
    const key = `${keyPrefix}${section}/${name}`;
    // Moving the key to the end keeps a cursor behind the documents that it covers.
    queuedWrites.delete(key);
    queuedWrites.set(key, value);
    flushWrites();
  }

  /** Writes what is queued, ignores later writes, and erases `erasedSections` in the given order. */
  async function closeCache({erasedSections}) {
    isClosed = true;
    await flushWrites();
    clearTimeout(retryTimer);
    // What a full disk left queued would otherwise be written by the next flush, after its section was erased.
    queuedWrites.clear();
    for (const keys of chunk(await listKeys(erasedSections), MAX_BATCH_SIZE)) {
      await storage.removeMany(keys);
    }
  }

  return {loadSections, writeValue, flushWrites, closeCache};
}
