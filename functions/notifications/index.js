import {createNotificationTriggers} from './triggers.js';

export {recordSignIn} from './recordSignIn.js';

// Push has no vendor. docs/notifications.md describes the `PushSender` that replaces null.
export const {
  notifyOnInviteUpdated,
  notifyOnListItemWritten,
  notifyOnMessageCreated,
  notifyOnRequestWritten,
} = createNotificationTriggers(null);
