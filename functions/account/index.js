export {createExport} from './createExport.js';
export {checkAccount, deleteAccount} from './deleteAccount.js';
export {findSharedParents} from './findSharedParents.js';
export {deleteExpiredExportsOnSchedule} from './exportJobs.js';
export {purgeDeletedAccountsOnSchedule} from './purgeAccount.js';
