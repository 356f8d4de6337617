import {object} from 'yup';
import {firestore} from '../common/admin.js';
import {defineCallable} from '../common/callable.js';
import {idSchema} from '../shared/fieldSchemas.js';
import {requireCreator, requireOpenState, requireRequest} from './preconditions.js';
import {saveTransition} from './requestDocuments.js';
import {applyCancellation} from './transitions.js';

const schema = object({requestId: idSchema});

export const cancelRequest = defineCallable({schema}, ({input, user}) =>
  firestore.runTransaction(async transaction => {
    const request = await requireRequest(transaction, input.requestId, user.id);
    requireCreator(request, user.id);
    if (request.state === 'cancelled') {
      return;
    }
    if (request.state !== 'confirmed') {
      requireOpenState(request);
    }
    await saveTransition(transaction, request, applyCancellation(request, user.id));
  }),
);
