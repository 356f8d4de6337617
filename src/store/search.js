import {createSelector} from '@reduxjs/toolkit';
import partition from 'lodash/partition.js';
import {listEntries} from '../domain/search/entries.js';
import {selectAreCirclesLoading} from './circles.js';
import {selectCalendarEvents} from './events.js';
import {selectRecordGetter, selectRecords} from './records.js';
import {selectIsLoading} from './syncStatus.js';
import {selectActiveTrackers, selectArchivedTrackers} from './trackers.js';

const OWN_COLLECTIONS = ['events', 'notes', 'lists', 'listItems', 'trackers', 'albums'];

function listNewestEntries(collection, records) {
  return listEntries(
    collection,
    [...records].sort((first, second) => second.updatedAt - first.updatedAt),
  );
}

function compareStarts(first, second) {
  if (first.start === second.start) {
    return 0;
  }
  return first.start < second.start ? -1 : 1;
}

const selectEventEntries = createSelector(
  [selectCalendarEvents, (state, today) => today],
  (events, today) => {
    const [currentEvents, pastEvents] = partition(
      [...events].sort(compareStarts),
      event => event.lastEnd > today,
    );
    return listEntries('events', currentEvents.concat(pastEvents.reverse()));
  },
);

const selectCollectionEntries = createSelector(
  [(state, collection) => collection, selectRecords],
  listNewestEntries,
);

// An item's author keeps it after losing access to its list.
const selectListEntries = createSelector(
  [
    state => selectCollectionEntries(state, 'lists'),
    state => selectRecords(state, 'listItems'),
    state => selectRecordGetter(state, 'lists'),
  ],
  (entries, items, getList) =>
    entries.concat(
      listNewestEntries(
        'listItems',
        items.filter(item => getList(item.listId)),
      ),
    ),
);

const selectTrackerSearchEntries = createSelector(
  [selectActiveTrackers, selectArchivedTrackers],
  (activeTrackers, archivedTrackers) =>
    listEntries('trackers', activeTrackers.concat(archivedTrackers)),
);

const selectAlbumEntries = createSelector(
  [
    state => selectCollectionEntries(state, 'albums'),
    state => selectRecords(state, 'mediaItems'),
    state => selectRecordGetter(state, 'albums'),
  ],
  (entries, items, getAlbum) =>
    entries.concat(
      listNewestEntries(
        'mediaItems',
        items.filter(item => item.caption && getAlbum(item.albumId)),
      ),
    ),
);

const selectMessageEntries = createSelector([state => selectRecords(state, 'messages')], messages =>
  listNewestEntries(
    'messages',
    messages.filter(message => message.text),
  ),
);

/**
 * Maps each group of results to its search entries. Current events come soonest first and before past ones, trackers
 * keep their own order, and other records come last changed first. Only the lists are memoised.
 */
export function selectSearchIndex(state, today) {
  return {
    events: selectEventEntries(state, today),
    requests: selectCollectionEntries(state, 'planRequests'),
    notes: selectCollectionEntries(state, 'notes'),
    lists: selectListEntries(state),
    trackers: selectTrackerSearchEntries(state),
    albums: selectAlbumEntries(state),
    messages: selectMessageEntries(state),
  };
}

/** True until this device has received the user's circles and own records once. */
export function selectIsSearchIncomplete(state) {
  return (
    selectAreCirclesLoading(state) ||
    OWN_COLLECTIONS.some(collection => selectIsLoading(state, collection))
  );
}
