import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {addMonths, getMonthStart, toUtcDate} from '../../functions/shared/dates.js';
import {createStore} from '../store/createStore.js';
import {localValuesChanged} from '../store/localValues.js';
import {getRefusedTextKey} from '../store/refusedTexts.js';
import {getSourceKey, syncStatusChanged} from '../store/syncStatus.js';
import {createCache} from './cache.js';
import {callFunction} from './callables.js';
import {createCommands} from './commands.js';
import {createListeners} from './listeners.js';
import {createOutbox} from './outbox.js';
import {createOutboxSender} from './outboxSender.js';
import {buildRefusedText} from './refusedTexts.js';
import {createReplica} from './replica.js';
import {sendEntry} from './sendEntry.js';
import {listOwnMemberships, listSources, SOURCE_DEFINING_COLLECTIONS} from './sources.js';

const PAST_SHARED_EVENT_MONTHS = 3;

/**
 * Loads the cache of `userId` into a new store and returns the session that services work with. It uses no network
 * until `setConnected` is called, which must wait for Firebase Auth to have that user.
 *
 * `onNotice` receives `{type, reason, paths, hasRefusedText}` for what the user must be told. `onAccountDenied` is called
 * when the server refuses the user's own profile, as it does after an account deletion.
 */
export async function openSession({
  firebase,
  storage,
  userId,
  onNotice,
  onAccountDenied,
  getNowMs = Date.now,
}) {
  const store = createStore(userId);
  const setStatus = status => store.dispatch(syncStatusChanged(status));
  const cache = createCache({
    storage,
    userId,
    onWriteResult: isWritten => setStatus({isStorageFailing: !isWritten}),
  });
  const cached = await cache.loadSections();
  if (cached.unreadableSections.has('documents')) {
    // Without cursors every source is read again, which restores the unreadable document.
    Object.keys(cached.cursors).forEach(sourceKey => cache.writeValue('cursors', sourceKey, null));
    cached.cursors = {};
  }
  if (cached.unreadableSections.has('outbox')) {
    onNotice({type: 'unreadableChange'});
  }

  const ownMembershipsKey = getSourceKey('memberships', 'userId', userId);
  let eventHorizon = addMonths(getMonthStart(toUtcDate(getNowMs())), -PAST_SHARED_EVENT_MONTHS);
  let isListening = false;
  let isClosed = false;

  const replica = createReplica({store, cache, cachedDocuments: cached.documents});
  const outbox = createOutbox({store, cache, replica, cachedEntries: cached.outbox});
  const sender = createOutboxSender({
    outbox,
    sendEntry: entry => sendEntry({firebase, replica, outbox, entry}),
    onNotice: reportEntries,
    onReachabilityChange: isServerReachable => setStatus({isServerReachable}),
  });
  const listeners = createListeners({
    firebase,
    store,
    cache,
    replica,
    cachedCursors: cached.cursors,
    publishServerChanges: outbox.publishServerChanges,
    onSourceUpdate({collection}) {
      if (SOURCE_DEFINING_COLLECTIONS.includes(collection)) {
        updateSources();
      }
    },
    onSourceDenied({key, collection}) {
      if (collection === 'users') {
        onAccountDenied();
      } else if (key !== ownMembershipsKey) {
        requestSnapshot();
      }
    },
  });

  /** A write that revokes one listener reaches the others only with the stream's next snapshot, which this causes. */
  function requestSnapshot() {
    listeners.restartListener(ownMembershipsKey);
  }

  /** Stores a JSON `value` for this user on this device; null removes it. */
  function setLocalValue(key, value) {
    cache.writeValue('localValues', key, value);
    store.dispatch(localValuesChanged({[key]: value}));
  }

  /** Reports `notice` for `entries`, which leave the outbox. The text of a refused entry is kept as a local value. */
  function reportEntries(notice, entries) {
    const refusedTexts =
      notice.type === 'refused' ? entries.map(buildRefusedText).filter(Boolean) : [];
    refusedTexts.forEach(refusedText =>
      setLocalValue(getRefusedTextKey(refusedText.id), refusedText),
    );
    onNotice({
      ...notice,
      paths: entries.flatMap(entry => entry.writeKeys),
      hasRefusedText: refusedTexts.length > 0,
    });
  }

  function dropEntriesOfFormerCircles() {
    const formerCircleIds = listOwnMemberships({userId, replica})
      .filter(({status}) => status !== 'active')
      .map(({circleId}) => circleId);
    const entries = [...outbox.iterateEntries()].filter(({circleId}) =>
      formerCircleIds.includes(circleId),
    );
    entries.forEach(outbox.removeEntry);
    if (entries.length > 0) {
      reportEntries({type: 'refused', reason: 'not-member'}, entries);
      sender.sendReadyEntries();
    }
  }

  function updateSources() {
    const sources = listSources({userId, replica, eventHorizon});
    if (listeners.purgeOtherSources(sources) > 0) {
      requestSnapshot();
    }
    dropEntriesOfFormerCircles();
    outbox.publishChanges();
    if (isListening) {
      listeners.listenToSources(sources);
    }
  }

  /** Reports the network's state. Call it again on every change and whenever the app enters the foreground. */
  async function setConnected(isConnected) {
    setStatus({isConnected, isServerReachable: true});
    sender.setEnabled(isConnected);
    if (isConnected && !isListening) {
      isListening = true;
      updateSources();
    } else if (isConnected) {
      listeners.restartStalledListeners();
      // The SDK does not notice that the network is back, and its own retry can be a minute away.
      await Promise.all([disableNetwork(firebase.firestore), enableNetwork(firebase.firestore)]);
    }
  }

  function closeSession(erasedSections) {
    isClosed = true;
    isListening = false;
    sender.stopSending();
    listeners.stopListeners();
    replica.clearTimers();
    return cache.closeCache({erasedSections});
  }

  store.dispatch(localValuesChanged(cached.localValues));
  updateSources();

  return {
    userId,
    store,
    firebase,
    ...createCommands({userId, replica, outbox, sender, getNowMs}),
    setConnected: isConnected => (isClosed ? undefined : setConnected(isConnected)),
    /** Calls a function now, for a request that needs its reply. It is not queued. */
    callFunction: (name, data, options) => callFunction(firebase, name, data, options),
    setLocalValue,
    /** Resolves when what was saved so far has been handed to storage. */
    flushCache: cache.flushWrites,
    /** True if the server has confirmed the document's deletion. A missing record may only be unsynced or unshared. */
    hasTombstone: (collection, id) => replica.hasTombstone({collection, id}),
    /** True while the source's listener is connected and has delivered all of the server's documents. */
    isSourceUpToDate: (collection, field, value) =>
      listeners.isUpToDate(getSourceKey(collection, field, value)),
    /** Loads the next page of a paged source: a circle's messages, or the user's notifications. */
    loadOlderRecords: (collection, field, value) =>
      listeners.loadOlderPage(getSourceKey(collection, field, value)),
    /** Makes other members' events available from `date` on. */
    loadSharedEventsFrom(date) {
      if (date <= eventHorizon) {
        eventHorizon = addMonths(getMonthStart(date), -PAST_SHARED_EVENT_MONTHS);
        updateSources();
      }
    },
    isClosed: () => isClosed,
    /** Stops syncing, as when the app exits. */
    closeAndKeepCache: () => closeSession([]),
    /** Stops syncing and erases what the server also has. Unsent changes wait for this user's next sign-in. */
    closeAndEraseRecords: () => closeSession(['cursors', 'documents']),
    closeAndEraseAll: () => closeSession(['cursors', 'documents', 'outbox', 'localValues']),
  };
}
