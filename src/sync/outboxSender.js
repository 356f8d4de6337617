import {getBackoffMs} from '../utils/timing.js';

const MAX_CONCURRENT_SENDS = 10;
/** With this many entries in backoff the server is unreachable, and trying thousands more would only cost time. */
const BULK_PAUSE_RETRY_COUNT = 30;

/**
 * Decides when each outbox entry is sent. An entry waits for every earlier entry that writes a key which it reads or
 * writes, or that reads a key which it writes. Unrelated entries do not hold each other up, and bulk entries go last.
 */
export function createOutboxSender({outbox, sendEntry, onNotice, onReachabilityChange}) {
  const attempts = new Map();
  const delayTimers = new Map();
  const retryTimers = new Map();
  const failureCounts = new Map();
  // An entry from an earlier run may have reached the server, so only this run's entries start out in the set.
  const neverSentSequences = new Set();
  let isEnabled = false;

  function startTimer(timers, sequence, delayMs) {
    clearTimeout(timers.get(sequence));
    const timer = setTimeout(() => {
      timers.delete(sequence);
      sendReadyEntries();
    }, delayMs);
    timers.set(sequence, timer);
  }

  function clearTimers(timers) {
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  }

  function handleResult(entry, {notice, fallbackEntry}) {
    failureCounts.delete(entry.sequence);
    onReachabilityChange(true);
    // An entry that left the outbox during its attempt was withdrawn, or has been reported.
    if (notice && outbox.hasEntry(entry)) {
      onNotice(notice, [entry]);
    }
    if (fallbackEntry && outbox.hasEntry(entry)) {
      // It is stored, so that its notice survives a lost acknowledgement or a restart.
      outbox.saveEntry(fallbackEntry);
    } else {
      outbox.removeEntry(entry);
    }
    outbox.publishServerChanges();
  }

  function scheduleRetry({sequence}) {
    const failureCount = (failureCounts.get(sequence) ?? 0) + 1;
    failureCounts.set(sequence, failureCount);
    startTimer(retryTimers, sequence, getBackoffMs(failureCount));
    // A single failure can be contention between two transactions.
    if (failureCount > 1) {
      onReachabilityChange(false);
    }
  }

  async function attemptSend(entry) {
    neverSentSequences.delete(entry.sequence);
    const attempt = sendEntry(entry);
    attempts.set(entry.sequence, attempt);
    const [outcome] = await Promise.allSettled([attempt]);
    if (attempts.get(entry.sequence) !== attempt) {
      return;
    }
    attempts.delete(entry.sequence);
    if (outcome.status === 'fulfilled') {
      handleResult(entry, outcome.value);
    } else if (outbox.hasEntry(entry)) {
      scheduleRetry(entry);
    }
    sendReadyEntries();
  }

  function fillSendSlots(entries) {
    for (const entry of entries) {
      if (!isEnabled || attempts.size >= MAX_CONCURRENT_SENDS) {
        return;
      }
      const isBusy = [attempts, delayTimers, retryTimers].some(map => map.has(entry.sequence));
      if (!isBusy && !outbox.isBlocked(entry)) {
        attemptSend(entry);
      }
    }
  }

  function sendReadyEntries() {
    fillSendSlots(outbox.iterateInteractiveEntries());
    if (retryTimers.size < BULK_PAUSE_RETRY_COUNT) {
      fillSendSlots(outbox.iterateBulkEntries());
    }
  }

  function cancelDelay({sequence}) {
    clearTimeout(delayTimers.get(sequence));
    delayTimers.delete(sequence);
  }

  return {
    sendReadyEntries,
    cancelDelay,
    /** Registers a new entry, which is sent no earlier than `delayMs` from now. */
    trackEntry({sequence}, delayMs) {
      neverSentSequences.add(sequence);
      if (delayMs > 0) {
        startTimer(delayTimers, sequence, delayMs);
      }
    },
    /** True if the server cannot have seen `entry`, so that it can still be changed or withdrawn. */
    isEditable: ({sequence}) => neverSentSequences.has(sequence),
    /** Starts or pauses sending. Starting also ends every backoff. */
    setEnabled(isNowEnabled) {
      isEnabled = isNowEnabled;
      clearTimers(retryTimers);
      failureCounts.clear();
      sendReadyEntries();
    },
    stopSending() {
      isEnabled = false;
      attempts.clear();
      clearTimers(delayTimers);
      clearTimers(retryTimers);
    },
  };
}
