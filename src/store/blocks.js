import {createSelector} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import {selectBlockedUserIds, selectRecords} from './records.js';

/** The user's blocks that are in force, newest first. */
export const selectActiveBlocks = createSelector(
  [state => selectRecords(state, 'blocks')],
  blocks =>
    orderBy(
      blocks.filter(block => block.active),
      'createdAt',
      'desc',
    ),
);

export function selectIsBlocked(state, userId) {
  return selectBlockedUserIds(state).has(userId);
}
