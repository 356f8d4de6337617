import {t} from '../../locales/i18n.js';

/** Formats when an absolute reminder fires, such as "Every Monday, 17:00". */
export function formatSchedule({date, time, repeat}, dateFormatter) {
  return t(`reminders.schedule.${repeat}`, {
    date: dateFormatter.formatRelativeDate(date),
    weekday: dateFormatter.formatDate(date, 'weekday'),
    time: dateFormatter.formatClockTime(time),
  });
}

export function getAlarmTitle({reminder, target, occurrence}) {
  switch (reminder.targetType) {
    case 'task':
      return target.text;
    case 'tracker':
      return target.name;
    default:
      return (occurrence ?? target).title;
  }
}

/** Returns the `{name, params}` of the route that shows a reminder's target. */
export function getTargetRoute({reminder, target}, occurrenceStart) {
  switch (reminder.targetType) {
    case 'task':
      return {name: 'ListDetail', params: {listId: target.listId}};
    case 'tracker':
      return {name: 'TrackerDetail', params: {trackerId: target.id}};
    default:
      return {name: 'EventDetail', params: {eventId: target.id, occurrenceStart}};
  }
}
