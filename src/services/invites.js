import {selectMembership} from '../store/circles.js';
import {waitForState} from '../store/waitForState.js';
import {createId} from '../utils/ids.js';

const MEMBERSHIP_TIMEOUT_MS = 10_000;

export function createInvite(session, circleId) {
  return session.callFunction('createInvite', {circleId, inviteId: createId()});
}

export function revokeInvite(session, inviteId) {
  return session.callFunction('revokeInvite', {inviteId});
}

/** Joins the circle and resolves to its ID, once the new membership is in the store. */
export async function redeemInvite(session, code) {
  const {circleId} = await session.callFunction('redeemInvite', {code});
  const isMember = state => selectMembership(state, circleId, session.userId)?.status === 'active';
  await waitForState(session.store, isMember, MEMBERSHIP_TIMEOUT_MS);
  return circleId;
}
