import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import {getSpanDates} from '../domain/timeSpans.js';
import {selectRecords} from './records.js';
import {selectUserId} from './users.js';

/** The events from `rangeStart` to the exclusive `rangeEnd`, with one entry per confirmed plan, the user's own first. */
export const selectEventsInRange = createSelector(
  [state => selectRecords(state, 'events'), selectUserId, (state, range) => range],
  (events, userId, {rangeStart, rangeEnd, timeZone}) => {
    const eventsInRange = events.filter(event => {
      const {firstDate, lastDate} = getSpanDates(event, timeZone);
      return firstDate < rangeEnd && lastDate >= rangeStart;
    });
    const ownFirst = sortBy(eventsInRange, event => event.ownerId !== userId);
    return sortBy(
      uniqBy(ownFirst, event => event.sourceRequestId ?? event.id),
      'start',
    );
  },
);
