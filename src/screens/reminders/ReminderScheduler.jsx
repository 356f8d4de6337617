import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {showErrorToast} from '../../components/ui/toasts.js';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {listDueAlarms, listUpcomingAlarms} from '../../domain/alarms.js';
import {t} from '../../locales/i18n.js';
import {
  MAX_SCHEDULED_NOTIFICATIONS,
  reconcileNotifications,
} from '../../services/notificationSchedule.js';
import {selectReminderEntries} from '../../store/alarms.js';
import {selectNotificationStyle} from '../../store/notifications.js';
import {enqueueTask} from '../../utils/taskQueue.js';
import {useNotificationPermission} from '../notifications/useNotificationPermission.js';
import {buildAlarmNotification} from './alarmNotifications.js';

/** Schedules the nearest alarms on launch, on entering the foreground, each day, and after any change that affects them. */
export default function ReminderScheduler() {
  const {appState, localNotifications} = usePlatform();
  const {timeZone, today} = useRegion();
  const dateFormatter = useDateFormatter();
  const entries = useSelector(state => selectReminderEntries(state, today));
  const style = useSelector(selectNotificationStyle);
  const {status} = useNotificationPermission();
  const previousRef = useRef([]);

  useEffect(() => {
    let isCurrent = true;

    function listExpectedNotifications(nowMs) {
      if (style === 'off' || status !== 'granted') {
        return [];
      }
      const alarms = [
        ...listDueAlarms(entries, {nowMs, timeZone}),
        ...listUpcomingAlarms(entries, {nowMs, timeZone, maxCount: MAX_SCHEDULED_NOTIFICATIONS}),
      ];
      return alarms.map(alarm => buildAlarmNotification(alarm, {style, dateFormatter, timeZone}));
    }

    async function updateSchedule() {
      if (isCurrent && status !== undefined) {
        const nowMs = Date.now();
        const expected = listExpectedNotifications(nowMs);
        await reconcileNotifications(localNotifications, {
          expected,
          previous: previousRef.current,
          nowMs,
        });
        previousRef.current = expected;
      }
    }

    function queueUpdate() {
      enqueueTask(localNotifications, updateSchedule).catch(() =>
        showErrorToast(t('reminders.scheduleFailed')),
      );
    }

    queueUpdate();
    const unsubscribe = appState.subscribe(state => state === 'active' && queueUpdate());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [appState, dateFormatter, entries, localNotifications, status, style, timeZone]);

  return null;
}
