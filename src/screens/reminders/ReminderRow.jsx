import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import {useSelector} from 'react-redux';
import Row from '../../components/ui/Row.jsx';
import {DEFAULT_REMINDER_TIME} from '../../config/reminderOffsets.js';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {getReminderWallClock} from '../../domain/reminders.js';
import {getNextFullHour} from '../../domain/timeSpans.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteAbsoluteReminder, setAbsoluteReminder} from '../../services/reminders.js';
import {selectAbsoluteReminder} from '../../store/reminders.js';
import {useNotificationPermission} from '../notifications/useNotificationPermission.js';
import {formatSchedule} from './reminderPresentation.js';
import ReminderSheet from './ReminderSheet.jsx';

/** Shows, edits and saves the absolute reminder of one target. A new one is proposed for `defaultDate`. */
export default function ReminderRow({targetType, targetId, defaultDate}) {
  const session = useSession();
  const {showOverlay} = useOverlays();
  const {timeZone, today} = useRegion();
  const dateFormatter = useDateFormatter();
  const {isInAppOnly, requestPermissionIfNeeded} = useNotificationPermission();
  const reminder = useSelector(state => selectAbsoluteReminder(state, targetId));
  const schedule = reminder && {
    ...getReminderWallClock(reminder, timeZone),
    repeat: reminder.repeat,
  };
  // An event's row stands beside its `EventReminderRow`.
  const isEvent = targetType === 'event';
  const title = t(isEvent ? 'reminders.extraReminder' : 'reminders.remindMe');

  function getDefaultSchedule() {
    const wallClock =
      defaultDate > today
        ? {date: defaultDate, time: DEFAULT_REMINDER_TIME}
        : getNextFullHour(Date.now(), timeZone);
    return {...wallClock, repeat: targetType === 'tracker' ? 'daily' : 'none'};
  }

  function formatSummary() {
    const text = formatSchedule(schedule, dateFormatter);
    return isInAppOnly ? `${text} · ${t('reminders.inAppOnly')}` : text;
  }

  async function handlePress() {
    const nextSchedule = await showOverlay(close => (
      <ReminderSheet
        title={title}
        initialValues={schedule ?? getDefaultSchedule()}
        onSubmit={close}
        onRemove={reminder && (() => close(null))}
      />
    ));
    if (nextSchedule === null) {
      deleteAbsoluteReminder(session, targetId);
    } else if (nextSchedule) {
      setAbsoluteReminder(session, {targetType, targetId, timeZone, ...nextSchedule});
      requestPermissionIfNeeded();
    }
  }

  return (
    <Row
      icon={isEvent ? ClockIcon : BellIcon}
      title={title}
      subtitle={schedule && formatSummary()}
      value={schedule ? null : t('common.none')}
      onPress={handlePress}
    />
  );
}
