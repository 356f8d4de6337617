export {deleteOwnMessages} from './deleteOwnMessages.js';
