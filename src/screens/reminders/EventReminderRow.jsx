import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import Row from '../../components/ui/Row.jsx';
import {
  ALL_DAY_REMINDER_OFFSETS_MINUTES,
  DEFAULT_REMINDER_TIME,
  REMINDER_OFFSETS_MINUTES,
} from '../../config/reminderOffsets.js';
import {useDateFormatter} from '../../context/clock.jsx';
import {countOffsetDays} from '../../domain/reminders.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {formatReminderOffset} from '../../locales/phrases.js';
import {useNotificationPermission} from '../notifications/useNotificationPermission.js';

/**
 * Edits `value`, the minutes before an event at which the user is reminded, or null. While there is none, the row
 * offers `suggestedValue`, a circle's default.
 */
export default function EventReminderRow({value, suggestedValue = null, allDay, onChange}) {
  const {showMenu} = useOverlays();
  const {formatClockTime} = useDateFormatter();
  const {isInAppOnly, shouldRequest, requestPermissionIfNeeded} = useNotificationPermission();

  function formatOffset(offsetMinutes) {
    if (!allDay || offsetMinutes === null) {
      return formatReminderOffset(offsetMinutes);
    }
    const count = countOffsetDays(offsetMinutes);
    const time = formatClockTime(DEFAULT_REMINDER_TIME);
    return count === 0 ? t('reminders.onTheDay', {time}) : t('reminders.daysBefore', {count, time});
  }

  function getSubtitle() {
    if (value !== null) {
      return isInAppOnly ? t('reminders.inAppOnly') : null;
    }
    return suggestedValue === null
      ? null
      : t('reminders.suggested', {offset: formatOffset(suggestedValue)});
  }

  function selectOffset(offsetMinutes) {
    onChange(offsetMinutes);
    if (offsetMinutes !== null) {
      requestPermissionIfNeeded();
    }
  }

  function handlePress() {
    const offsets = allDay ? ALL_DAY_REMINDER_OFFSETS_MINUTES : REMINDER_OFFSETS_MINUTES;
    showMenu({
      title: t('reminders.remindMe'),
      subtitle: t(shouldRequest ? 'reminders.permissionReason' : 'reminders.private'),
      options: offsets.map(offsetMinutes => ({
        label: formatOffset(offsetMinutes),
        isSelected: formatOffset(offsetMinutes) === formatOffset(value),
        onPress: () => selectOffset(offsetMinutes),
      })),
    });
  }

  return (
    <Row
      icon={BellIcon}
      title={t('reminders.remindMe')}
      subtitle={getSubtitle()}
      value={formatOffset(value)}
      onPress={handlePress}
    />
  );
}
