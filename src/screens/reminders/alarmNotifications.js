import {applyNotificationStyle} from '../../../functions/shared/notifications.js';
import {t} from '../../locales/i18n.js';
import {getSpanDates} from '../../domain/timeSpans.js';
import {getAlarmTitle} from './reminderPresentation.js';

// The text is fixed days before it shows, so it cannot say "Today" or "Tomorrow".
function formatBody({reminder, occurrence}, {dateFormatter, timeZone}) {
  if (!occurrence) {
    return t(`reminders.kind.${reminder.targetType}`);
  }
  const {firstDate} = getSpanDates(occurrence, timeZone);
  return `${dateFormatter.formatDate(firstDate, 'short')} · ${dateFormatter.formatTimeRange(occurrence)}`;
}

/** Returns the local notification of `alarm` under `style`, which is discreet or detailed. */
export function buildAlarmNotification(alarm, {style, dateFormatter, timeZone}) {
  const {id, reminder, target, occurrence, fireAtMs} = alarm;
  const content = {title: getAlarmTitle(alarm), body: formatBody(alarm, {dateFormatter, timeZone})};
  return {
    // iOS stores a trigger as local date fields, so a change of zone must replace it.
    id: `${id}-${timeZone}`,
    fireAtMs,
    ...applyNotificationStyle(style, content),
    data: {
      reminderId: reminder.id,
      targetId: target.id,
      ...(occurrence && {occurrenceStart: occurrence.originalStart}),
    },
  };
}
