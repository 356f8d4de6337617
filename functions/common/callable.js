import {HttpsError, onCall} from 'firebase-functions/v2/https';
import {ValidationError} from 'yup';
import {firestore} from './admin.js';

/**
 * Returns the error that refuses a call. The app maps `reason` to its text, and retries any error without one.
 * `code` is a callable error code, such as `permission-denied`.
 */
export function createRefusal(code, reason, details = {}) {
  return new HttpsError(code, `call refused with reason "${reason}"`, {...details, reason});
}

function parseInput(schema, data) {
  try {
    return schema.required().validateSync(data, {stripUnknown: true});
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // Yup's own message can quote the value, which is a user's content.
    throw createRefusal('invalid-argument', 'invalid-input', {
      field: error.path ?? '',
      constraint: error.type,
      max: error.params?.max ?? null,
    });
  }
}

/** Defines a callable that needs no sign-in. `handler` receives `{input, request}`. */
export function definePublicCallable({schema, ...options}, handler) {
  return onCall(options, request => handler({input: parseInput(schema, request.data), request}));
}

/** Defines a callable for a signed-in user with an active account. `handler` receives `{input, user, request}`. */
export function defineCallable({schema, ...options}, handler) {
  return onCall(options, async request => {
    if (!request.auth) {
      throw createRefusal('unauthenticated', 'sign-in-required');
    }
    const input = parseInput(schema, request.data);
    // An ID token stays valid for up to an hour after it is revoked.
    const userSnapshot = await firestore.doc(`users/${request.auth.uid}`).get();
    if (userSnapshot.get('deletionState') !== 'active') {
      throw createRefusal('permission-denied', 'account-inactive');
    }
    return handler({input, user: {...userSnapshot.data(), id: userSnapshot.id}, request});
  });
}
