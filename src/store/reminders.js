import maxBy from 'lodash/maxBy.js';
import {isRelativeReminder} from '../domain/reminders.js';
import {getSeriesId} from '../domain/series.js';
import {selectRecordsWhere} from './records.js';

export function selectRemindersOf(state, targetId) {
  return selectRecordsWhere(state, 'reminders', 'targetId', targetId);
}

/** Two offline devices can each add a reminder to one target. The one that was set last applies. */
export function findLatestReminder(reminders) {
  return maxBy(reminders, reminder => reminder.fieldUpdatedAt?.fireAt ?? 0) ?? null;
}

/** How many minutes before each occurrence of `event` the user is reminded, or null. */
export function selectEventReminderOffset(state, event) {
  const reminders = selectRemindersOf(state, getSeriesId(event)).filter(isRelativeReminder);
  return findLatestReminder(reminders)?.offsetMinutes ?? null;
}

export function selectAbsoluteReminder(state, targetId) {
  return findLatestReminder(
    selectRemindersOf(state, targetId).filter(reminder => !isRelativeReminder(reminder)),
  );
}
