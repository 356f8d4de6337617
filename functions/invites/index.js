export {createInvite} from './createInvite.js';
export {expireInvitesOnSchedule} from './expireInvites.js';
export {redeemInvite} from './redeemInvite.js';
export {revokeInvite} from './revokeInvite.js';
