import './environment.js';
import {deleteExpiredExports} from '../../functions/account/exportJobs.js';
import {purgeDeletedAccounts} from '../../functions/account/purgeAccount.js';
import {purgeSignInData} from '../../functions/auth/purgeSignInData.js';
import {deleteEmptyCircles} from '../../functions/circles/deleteCircle.js';
import {resumeDepartures} from '../../functions/circles/departures.js';
import {expireInvites} from '../../functions/invites/expireInvites.js';
import {removeOrphanedUploads} from '../../functions/media/pendingUploads.js';
import {expireRequests} from '../../functions/requests/expireRequests.js';
import {MINUTE_MS} from '../../functions/shared/dates.js';

const SCHEDULED_HANDLERS = [
  deleteEmptyCircles,
  deleteExpiredExports,
  expireInvites,
  expireRequests,
  purgeDeletedAccounts,
  purgeSignInData,
  removeOrphanedUploads,
  resumeDepartures,
];

/** Calls the scheduled functions' handlers each minute, because the emulator does not. */
export function startScheduler() {
  setInterval(
    () => SCHEDULED_HANDLERS.forEach(handler => handler().catch(console.error)),
    MINUTE_MS,
  ).unref();
}
