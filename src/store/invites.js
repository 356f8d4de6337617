import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import {selectRecordsWhere} from './records.js';

/** The invites of `circleId` that can still be redeemed at `nowMs`, newest first. */
export const selectPendingInvites = createSelector(
  [
    (state, circleId) => selectRecordsWhere(state, 'invites', 'circleId', circleId),
    (state, circleId, nowMs) => nowMs,
  ],
  (invites, nowMs) =>
    orderBy(
      invites.filter(invite => invite.expiresAt > nowMs),
      'expiresAt',
      'desc',
    ),
);
