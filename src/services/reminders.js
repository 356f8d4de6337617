// An edit replaces the reminder's document, so two devices' schedules never merge field by field.
import {addMinutes, toInstant} from '../../functions/shared/dates.js';
import {fromWallClock} from '../../functions/shared/timeZones.js';
import {isRelativeReminder} from '../domain/reminders.js';
import {getSeriesId} from '../domain/series.js';
import {selectRecord} from '../store/records.js';
import {selectEventReminderOffset, selectRemindersOf} from '../store/reminders.js';

function listReminderIds(session, targetId, predicate = () => true) {
  return selectRemindersOf(session.store.getState(), targetId)
    .filter(predicate)
    .map(({id}) => id);
}

/** Reminds the user `offsetMinutes` before each occurrence of `eventId`. Null removes that reminder. */
export function setEventReminder(session, eventId, offsetMinutes) {
  const state = session.store.getState();
  const event = selectRecord(state, 'events', eventId);
  if (!event || offsetMinutes === selectEventReminderOffset(state, event)) {
    return;
  }
  const targetId = getSeriesId(event);
  session.deleteRecords('reminders', listReminderIds(session, targetId, isRelativeReminder));
  if (offsetMinutes !== null) {
    session.createRecord('reminders', {
      targetType: 'event',
      targetId,
      offsetMinutes,
      fireAt: addMinutes(event.start, -offsetMinutes),
      repeat: 'none',
      delivered: false,
    });
  }
}

export function deleteAbsoluteReminder(session, targetId) {
  const ids = listReminderIds(session, targetId, reminder => !isRelativeReminder(reminder));
  session.deleteRecords('reminders', ids);
}

export function setAbsoluteReminder(session, {targetType, targetId, date, time, repeat, timeZone}) {
  deleteAbsoluteReminder(session, targetId);
  session.createRecord('reminders', {
    targetType,
    targetId,
    fireAt: fromWallClock({date, time}, timeZone),
    timeZone,
    repeat,
    delivered: false,
    // A repeating reminder can start in the past, and must not be due as soon as it is saved.
    dismissedUntil: toInstant(Date.now()),
  });
}

/** Dismisses `alarm` on all of the user's devices, and returns an undo function. Later alarms still fire. */
export function dismissAlarm(session, {reminder, fireAtMs}) {
  const {id, delivered, dismissedUntil = null, snoozedUntil = null} = reminder;
  session.updateRecord('reminders', id, {
    delivered: true,
    dismissedUntil: toInstant(fireAtMs),
    snoozedUntil: null,
  });
  return () => session.updateRecord('reminders', id, {delivered, dismissedUntil, snoozedUntil});
}

export function snoozeAlarm(session, {reminder}, snoozedUntil) {
  session.updateRecord('reminders', reminder.id, {snoozedUntil});
}
