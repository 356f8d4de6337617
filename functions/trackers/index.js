export {deleteEntriesOnTrackerDeleted} from './deleteTrackerEntries.js';
