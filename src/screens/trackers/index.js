import ArchivedTrackersScreen from './ArchivedTrackersScreen.jsx';
import EntryFormScreen from './EntryFormScreen.jsx';
import TrackerDetailScreen from './TrackerDetailScreen.jsx';
import TrackerFormScreen from './TrackerFormScreen.jsx';

export default {
  ArchivedTrackers: ArchivedTrackersScreen,
  TrackerDetail: TrackerDetailScreen,
  TrackerEntryForm: EntryFormScreen,
  TrackerForm: TrackerFormScreen,
};
