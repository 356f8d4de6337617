import {httpsCallable} from 'firebase/functions';
import {applyTimeout} from '../utils/timing.js';

const CALL_TIMEOUT_MS = 30_000;

/** Calls a Cloud Function and resolves to its result. */
export async function callFunction(firebase, name, data, {timeoutMs = CALL_TIMEOUT_MS} = {}) {
  const call = httpsCallable(firebase.functions, name, {timeout: timeoutMs});
  // The SDK's own timeout starts only after it has obtained an ID token.
  return (await applyTimeout(call(data), timeoutMs)).data;
}
