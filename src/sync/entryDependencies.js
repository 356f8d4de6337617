/** Holds the sequences of the entries that use each key, in the order of their addition, which is ascending. */
function createKeyIndex() {
  const sequencesByKey = new Map();
  return {
    addSequence(keys, sequence) {
      for (const key of keys) {
        sequencesByKey.set(key, (sequencesByKey.get(key) ?? new Set()).add(sequence));
      }
    },
    removeSequence(keys, sequence) {
      for (const key of keys) {
        const sequences = sequencesByKey.get(key);
        if (sequences?.delete(sequence) && sequences.size === 0) {
          sequencesByKey.delete(key);
        }
      }
    },
    hasEarlierSequence: (keys, sequence) =>
      keys.some(key => sequencesByKey.get(key)?.values().next().value < sequence),
  };
}

/** Tells whether an outbox entry must wait for an earlier one, in a time that does not depend on the outbox's size. */
export function createEntryDependencies() {
  const writers = createKeyIndex();
  const readers = createKeyIndex();
  return {
    addEntry({sequence, writeKeys, readKeys}) {
      writers.addSequence(writeKeys, sequence);
      readers.addSequence(readKeys, sequence);
    },
    removeEntry({sequence, writeKeys, readKeys}) {
      writers.removeSequence(writeKeys, sequence);
      readers.removeSequence(readKeys, sequence);
    },
    isBlocked: ({sequence, writeKeys, readKeys}) =>
      writers.hasEarlierSequence([...readKeys, ...writeKeys], sequence) ||
      readers.hasEarlierSequence(writeKeys, sequence),
  };
}
