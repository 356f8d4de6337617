import {FieldValue} from 'firebase-admin/firestore';
import {object} from 'yup';
import {CIRCLE_DELETION_TIMEOUT_SECONDS} from '../circles/deleteCircle.js';
import {firestore} from '../common/admin.js';
import {createRefusal, defineCallable} from '../common/callable.js';
import {addUpdatedAt} from '../common/documents.js';
import {MINUTE_MS} from '../shared/dates.js';
import {closeAccount, FORMER_MEMBER_NAME} from './closeAccount.js';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export const deleteAccount = defineCallable(
  {schema: object(), timeoutSeconds: CIRCLE_DELETION_TIMEOUT_SECONDS},
  async ({user, request}) => {
    const isSignInRecent = Date.now() - request.auth.token.auth_time * 1000 <= MAX_SIGN_IN_AGE_MS;
    if (!isSignInRecent) {
      throw createRefusal('failed-precondition', 'recent-sign-in-required');
    }
    const fields = addUpdatedAt({
      deletionState: 'pending',
      deletionRequestedAt: FieldValue.serverTimestamp(),
      displayName: FORMER_MEMBER_NAME,
    });
    // Unlike a plain update, a transaction is retried when the outcome of its commit is unknown.
    await firestore.runTransaction(async transaction => {
      transaction.update(firestore.doc(`users/${user.id}`), fields);
    });
    await closeAccount(user.id);
  },
);

/** Its refusal, `account-inactive`, tells a phone that a denied read was caused by a deletion. */
export const checkAccount = defineCallable({schema: object()}, () => null);
