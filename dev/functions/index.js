import {createNotificationTriggers} from '../../functions/notifications/triggers.js';
import {devPushSender} from './pushSender.js';

export * from '../../functions/index.js';

// These named exports replace those of the line above.
export const {
  notifyOnInviteUpdated,
  notifyOnListItemWritten,
  notifyOnMessageCreated,
  notifyOnRequestWritten,
} = createNotificationTriggers(devPushSender);
