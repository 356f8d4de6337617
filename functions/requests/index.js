export {cancelRequest} from './cancelRequest.js';
export {confirmPartialRequest} from './confirmPartialRequest.js';
export {createRequest} from './createRequest.js';
export {expireRequestsOnSchedule} from './expireRequests.js';
export {proposeNewTime} from './proposeNewTime.js';
export {respondToRequest} from './respondToRequest.js';
export {sendResponseReminder} from './sendResponseReminder.js';
export {withdrawFromPlan} from './withdrawFromPlan.js';
