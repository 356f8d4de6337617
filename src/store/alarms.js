// Joins reminders to their targets. Each result keeps its identity until a reminder, its target or its skipped dates
// change, so an unrelated edit computes no alarm.
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import {addDays, listDates, toInstant} from '../../functions/shared/dates.js';
import {listDueAlarms, REPEAT_INTERVAL_DAYS} from '../domain/alarms.js';
import {isRelativeReminder, listRemindedParts} from '../domain/reminders.js';
import {isDayFullyLogged} from '../domain/trackerTotals.js';
import {ANY_MONTH} from './recordIndexes.js';
import {selectRecordGetter, selectRecordsWhere} from './records.js';
import {findLatestReminder} from './reminders.js';
import {selectDayTotals, selectTrackerEntries} from './trackers.js';

const STABLE_LIST_OPTIONS = {
  memoizeOptions: {
    resultEqualityCheck: (first, second) =>
      first.length === second.length && first.every((item, index) => item === second[index]),
  },
};

// The dates are separate arguments, so that they are memoized by value.
const getEntry = weakMapMemoize((reminder, target, ...skippedDates) => ({
  reminder,
  target,
  skippedDates,
}));

function joinTargets(reminders, getTarget) {
  return reminders
    .map(reminder => getEntry(reminder, getTarget(reminder.targetId)))
    .filter(({target}) => target);
}

function omitDuplicates(reminders) {
  const duplicateGroups = groupBy(
    reminders,
    reminder => `${reminder.targetId}/${isRelativeReminder(reminder)}`,
  );
  return Object.values(duplicateGroups).map(findLatestReminder);
}

const selectRemindersOfType = createSelector(
  [(state, targetType) => selectRecordsWhere(state, 'reminders', 'targetType', targetType)],
  omitDuplicates,
);

/** Maps an event's ID to the later parts that were split from its series. */
const selectLaterPartsBySeriesId = createSelector(
  [state => selectRecordsWhere(state, 'events', 'month', ANY_MONTH)],
  events => {
    const laterParts = events.filter(event => event.seriesId);
    return new Map(Object.entries(groupBy(laterParts, 'seriesId')));
  },
);

const selectEventEntries = createSelector(
  [
    state => selectRecordsWhere(state, 'reminders', 'targetType', 'event'),
    state => selectRecordGetter(state, 'events'),
    state => selectLaterPartsBySeriesId(state),
    (state, today) => today,
  ],
  (reminders, getEvent, laterPartsBySeriesId, today) => {
    // `lastEnd` is in UTC, which can be a day behind `today`.
    const minLastEnd = today ? addDays(today, -1) : '';
    const hasEnded = reminder =>
      isRelativeReminder(reminder) &&
      !laterPartsBySeriesId.has(reminder.targetId) &&
      getEvent(reminder.targetId)?.lastEnd < minLastEnd;

    return omitDuplicates(reminders.filter(reminder => !hasEnded(reminder))).flatMap(reminder => {
      const {targetId} = reminder;
      const parts = [getEvent(targetId), ...(laterPartsBySeriesId.get(targetId) ?? [])].filter(
        Boolean,
      );
      return listRemindedParts(reminder, parts).map(part => getEntry(reminder, part));
    });
  },
  STABLE_LIST_OPTIONS,
);

const selectTaskEntries = createSelector(
  [
    state => selectRemindersOfType(state, 'task'),
    state => selectRecordGetter(state, 'listItems'),
    state => selectRecordGetter(state, 'lists'),
  ],
  (reminders, getItem, getList) =>
    joinTargets(reminders, getItem).filter(({target}) => !target.done && getList(target.listId)),
  STABLE_LIST_OPTIONS,
);

const selectActiveTrackerEntries = createSelector(
  [
    state => selectRemindersOfType(state, 'tracker'),
    state => selectRecordGetter(state, 'trackers'),
  ],
  (reminders, getTracker) =>
    joinTargets(reminders, getTracker).filter(({target}) => !target.archived),
  STABLE_LIST_OPTIONS,
);

/** Returns the fully logged dates of `tracker` on which an alarm that is due or fires `today` can fall. */
function listFullyLoggedDates(tracker, totalsByDate, today) {
  const {weekly} = REPEAT_INTERVAL_DAYS;
  return listDates(addDays(today, -weekly), weekly + 1).filter(date =>
    isDayFullyLogged(tracker, totalsByDate?.get(date) ?? null),
  );
}

const selectTrackerReminderEntries = createSelector(
  [state => selectActiveTrackerEntries(state), selectDayTotals, (state, today) => today],
  (entries, dayTotals, today) =>
    entries.map(({reminder, target}) => {
      const skippedDates = today
        ? listFullyLoggedDates(target, dayTotals.get(target.id), today)
        : [];
      return getEntry(reminder, target, ...skippedDates);
    }),
  STABLE_LIST_OPTIONS,
);

/**
 * `selectReminderEntries(state, today)` is the entry of each reminder whose target is readable, not done and not
 * archived. The optional `today` leaves out past events, which hold most reminders of an old account, and skips a
 * tracker's fully logged days.
 */
export const selectReminderEntries = createSelector(
  [selectEventEntries, selectTaskEntries, selectTrackerReminderEntries],
  (...entryLists) => entryLists.flat(),
);

const selectFiredAlarms = createSelector(
  [
    (state, clock) => selectReminderEntries(state, clock.today),
    (state, clock) => clock.nowMs,
    (state, clock) => clock.timeZone,
  ],
  (entries, nowMs, timeZone) => listDueAlarms(entries, {nowMs, timeZone}),
);

const selectLastLoggedAt = createSelector(
  [selectTrackerEntries],
  entries => max(entries.map(({loggedAt}) => loggedAt)) ?? '',
);

/** The alarms due at `clock`, `{nowMs, today, timeZone}`. Logging a tracker answers its alarm. Compare shallowly. */
export function selectDueAlarms(state, clock) {
  return selectFiredAlarms(state, clock).filter(
    ({reminder, fireAtMs}) =>
      reminder.targetType !== 'tracker' ||
      selectLastLoggedAt(state, reminder.targetId) < toInstant(fireAtMs),
  );
}
