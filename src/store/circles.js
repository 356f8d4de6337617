import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';
import {getMembershipId} from '../../functions/shared/collections.js';
import {selectRecord, selectRecords, selectRecordsWhere} from './records.js';
import {selectIsLoading, selectIsOffline, selectIsSourceLoaded} from './syncStatus.js';
import {selectProfile, selectUserId} from './users.js';

/** The circles in which the user is an active member, oldest first. Sync removes all others. */
export const selectCircles = createSelector([state => selectRecords(state, 'circles')], circles =>
  sortBy(circles, ['createdAt', 'id']),
);

export function selectCircle(state, circleId) {
  return selectRecord(state, 'circles', circleId);
}

/** The user's memberships, ended ones included. */
export function selectOwnMemberships(state) {
  return selectRecordsWhere(state, 'memberships', 'userId', state.userId);
}

export function selectAreCirclesLoading(state) {
  const isCircleMissing = selectOwnMemberships(state).some(
    ({status, circleId}) => status === 'active' && !selectCircle(state, circleId),
  );
  return selectIsLoading(state, 'memberships') || (isCircleMissing && !selectIsOffline(state));
}

/** False while circles are loading. */
export function selectHasNoCircles(state) {
  return selectCircles(state).length === 0 && !selectAreCirclesLoading(state);
}

/** True if the user has left `circleId`. False for null, and for a circle that has not synced yet. */
export function selectIsFormerCircle(state, circleId) {
  return (
    Boolean(circleId) &&
    !selectCircle(state, circleId) &&
    selectIsSourceLoaded(state, 'memberships', 'userId', state.userId) &&
    selectMembership(state, circleId, state.userId)?.status !== 'active'
  );
}

/** The active memberships of `circleId`, in order of joining. */
export const selectMembers = createSelector(
  [(state, circleId) => selectRecordsWhere(state, 'memberships', 'circleId', circleId)],
  memberships =>
    sortBy(
      memberships.filter(({status}) => status === 'active'),
      ['joinedAt', 'id'],
    ),
);

/** True while the circle has synced and some of its memberships have not, as just after joining it. */
export function selectHasUnsyncedMembers(state, circleId) {
  const memberCount = selectCircle(state, circleId)?.memberCount ?? 0;
  return selectMembers(state, circleId).length < memberCount;
}

/** The membership of `userId` in `circleId`, active or ended, or null. */
export function selectMembership(state, circleId, userId) {
  return selectRecord(state, 'memberships', getMembershipId(circleId, userId));
}

/** The circle that a new item is shared with by default, or null for private. */
export function selectDefaultCircleId(state) {
  const profile = selectProfile(state);
  return profile?.defaultVisibility === 'circle'
    ? (selectCircle(state, profile.defaultCircleId)?.id ?? null)
    : null;
}

/** The active members of `circleId` besides the user. */
export const selectOtherMembers = createSelector([selectMembers, selectUserId], (members, userId) =>
  members.filter(member => member.userId !== userId),
);
