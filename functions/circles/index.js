export {copyDisplayNameOnUserUpdated} from './copyDisplayName.js';
export {createCircle} from './createCircle.js';
export {deleteEmptyCirclesOnSchedule} from './deleteCircle.js';
export {resumeDeparturesOnSchedule} from './departures.js';
export {leaveCircle} from './leaveCircle.js';
export {removeMember} from './removeMember.js';
