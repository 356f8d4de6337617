import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import ChartBarIcon from 'react-native-heroicons/outline/esm/ChartBarIcon.js';
import BellSnoozeIcon from 'react-native-heroicons/outline/esm/BellSnoozeIcon.js';
import ListBulletIcon from 'react-native-heroicons/outline/esm/ListBulletIcon.js';
import XMarkIcon from 'react-native-heroicons/outline/esm/XMarkIcon.js';
import IconButton from '../../components/ui/IconButton.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Text from '../../components/ui/Text.jsx';
import {showToast, showUndoToast} from '../../components/ui/toasts.js';
import Touchable from '../../components/ui/Touchable.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {listSnoozeOptions} from '../../domain/reminders.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {formatDuration} from '../../locales/phrases.js';
import {dismissAlarm, snoozeAlarm} from '../../services/reminders.js';
import {spacing} from '../../theme.js';
import {getAlarmTitle, getTargetRoute} from './reminderPresentation.js';

const TARGET_ICONS = {event: CalendarIcon, task: ListBulletIcon, tracker: ChartBarIcon};

/** A due alarm in a `RowGroup`, which opens its target and can be snoozed or dismissed. */
export default function AlarmRow({alarm}) {
  const navigation = useNavigation();
  const session = useSession();
  const hasIcon = !useIsWindowNarrow();
  const {showMenu} = useOverlays();
  const {formatDateTime, formatSpan} = useDateFormatter();
  const snoozeOptions = listSnoozeOptions(alarm, {
    nowMs: useNowMs(),
    timeZone: useRegion().timeZone,
  });
  const {reminder, occurrence, fireAtMs} = alarm;
  const title = getAlarmTitle(alarm);

  function openTarget() {
    const {name, params} = getTargetRoute(alarm, occurrence?.originalStart);
    navigation.navigate(name, params);
  }

  function showSnoozeMenu() {
    showMenu({
      title: t('reminders.snoozeTitle'),
      subtitle: title,
      options: snoozeOptions.map(({kind, minutes, until}) => ({
        label: t(`reminders.snoozeOptions.${kind}`, {duration: minutes && formatDuration(minutes)}),
        subtitle: formatDateTime(until),
        onPress() {
          snoozeAlarm(session, alarm, until);
          showToast(t('reminders.snoozed', {time: formatDateTime(until)}));
        },
      })),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable style={styles.target} onPress={openTarget}>
        {hasIcon && <IconTile icon={TARGET_ICONS[reminder.targetType]} color="amber" />}
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {occurrence
              ? formatSpan(occurrence)
              : t('reminders.firedAt', {time: formatDateTime(fireAtMs)})}
          </Text>
        </View>
      </Touchable>
      {snoozeOptions.length > 0 && (
        <IconButton
          icon={BellSnoozeIcon}
          label={t('reminders.snooze', {title})}
          color="text"
          background="fill"
          onPress={showSnoozeMenu}
        />
      )}
      <IconButton
        icon={XMarkIcon}
        label={t('reminders.dismiss', {title})}
        color="text"
        background="fill"
        onPress={() => showUndoToast(t('reminders.dismissed'), dismissAlarm(session, alarm))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});
