import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {writeTombstone} from '../common/documents.js';
import {writeQueryResults} from '../common/pagedWrites.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {MESSAGE_DELETION_TIMEOUT_SECONDS} from '../shared/messages.js';

const schema = object({circleId: idSchema});

// It needs no membership: it touches only the caller's own documents, which a former member may delete too.
export const deleteOwnMessages = defineCallable(
  {schema, timeoutSeconds: MESSAGE_DELETION_TIMEOUT_SECONDS},
  async ({input: {circleId}, user}) => {
    const ownMessages = firestore
      .collection('messages')
      .where('circleId', '==', circleId)
      .where('senderId', '==', user.id);
    await writeQueryResults(ownMessages, writeTombstone);
  },
);
