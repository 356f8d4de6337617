import {getMembershipId, getSharingFields} from '../../functions/shared/collections.js';

/** Turns sharing on or off. The record covers no range, and so reads as unknown, until the publisher fills it. */
export function setAvailabilityShared(session, circleId, isShared) {
  session.createRecord('availability', {
    id: getMembershipId(circleId, session.userId),
    ...getSharingFields(isShared ? circleId : null),
    busyIntervals: [],
    computedAt: null,
    rangeEnd: null,
  });
}
