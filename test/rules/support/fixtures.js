// The accounts and circles that every rules test starts with. A user's ID names their role, for the test titles.
import {
  getBlockId,
  getMembershipId,
  getSharingFields,
} from '../../../functions/shared/collections.js';

/** Owns `CIRCLE_ID` and, by default, the document under test. */
export const OWNER = 'owner';
export const MEMBER = 'member';
export const FORMER_MEMBER = 'formerMember';
export const STRANGER = 'stranger';
/** Awaits deletion, but still has an active membership and a valid token. */
export const PENDING_ACCOUNT = 'pendingAccount';
export const SIGNED_OUT = 'signedOut';
/** A member who has blocked `OWNER`. */
export const BLOCKER = 'blocker';
/** A member who has blocked and then unblocked `OWNER`. */
export const FORMER_BLOCKER = 'formerBlocker';

export const ACTIVE_MEMBERS = [OWNER, MEMBER];
export const ACTIVE_ACCOUNTS = [...ACTIVE_MEMBERS, FORMER_MEMBER, STRANGER];
export const CALLERS = [...ACTIVE_ACCOUNTS, PENDING_ACCOUNT, SIGNED_OUT];

export const CIRCLE_ID = 'circle1';
/** Its only member is `OWNER`. */
export const SECOND_CIRCLE_ID = 'circle2';
/** Its only member is `STRANGER`. */
export const STRANGER_CIRCLE_ID = 'circle3';

export const PRIVATE = getSharingFields(null);
export const SHARED = getSharingFields(CIRCLE_ID);

export const DATE = '2027-03-10';
export const EARLIER_INSTANT = '2027-03-10T17:00:00.000Z';
export const INSTANT = '2027-03-10T18:00:00.000Z';
export const LATER_INSTANT = '2027-03-10T20:00:00.000Z';

function buildAccountEntry(userId, deletionState = 'active') {
  return [`users/${userId}`, {deletionState}];
}

function buildMembershipEntry(circleId, userId, status = 'active') {
  return [`memberships/${getMembershipId(circleId, userId)}`, {circleId, userId, status}];
}

function buildBlockEntry(blockerId, active) {
  return [`blocks/${getBlockId(blockerId, OWNER)}`, {blockerId, blockedId: OWNER, active}];
}

/** Pairs of a path and its document. */
export const INITIAL_DOCUMENTS = [
  ...[...ACTIVE_ACCOUNTS, BLOCKER, FORMER_BLOCKER].map(userId => buildAccountEntry(userId)),
  buildAccountEntry(PENDING_ACCOUNT, 'pending'),
  ...[...ACTIVE_MEMBERS, BLOCKER, FORMER_BLOCKER, PENDING_ACCOUNT].map(userId =>
    buildMembershipEntry(CIRCLE_ID, userId),
  ),
  buildMembershipEntry(CIRCLE_ID, FORMER_MEMBER, 'removed'),
  buildMembershipEntry(SECOND_CIRCLE_ID, OWNER),
  buildMembershipEntry(STRANGER_CIRCLE_ID, STRANGER),
  buildBlockEntry(BLOCKER, true),
  buildBlockEntry(FORMER_BLOCKER, false),
];
