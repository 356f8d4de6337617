import {FieldValue} from 'firebase-admin/firestore';
import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {RESPONSE_REMINDER_INTERVAL_MS} from '../shared/requests.js';
import {requireCreator, requireOpenState, requireRequest} from './preconditions.js';
import {writeRequest} from './requestDocuments.js';

const schema = object({requestId: idSchema});

export const sendResponseReminder = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    const request = await requireRequest(transaction, input.requestId, user.id);
    requireCreator(request, user.id);
    // A second call within the interval cannot be told from a replay, so it is not refused.
    const lastReminderMs = request.lastResponseReminderAt?.toMillis() ?? 0;
    if (Date.now() - lastReminderMs < RESPONSE_REMINDER_INTERVAL_MS) {
      return {isSent: false};
    }
    requireOpenState(request);
    writeRequest(transaction, {
      ...request,
      lastResponseReminderAt: FieldValue.serverTimestamp(),
      lastAction: {type: 'reminded', userId: user.id},
    });
    return {isSent: true};
  }),
);
