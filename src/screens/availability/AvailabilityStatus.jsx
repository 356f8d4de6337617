import {StyleSheet, View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import EyeSlashIcon from 'react-native-heroicons/outline/esm/EyeSlashIcon.js';
import QuestionMarkCircleIcon from 'react-native-heroicons/outline/esm/QuestionMarkCircleIcon.js';
import {useSelector} from 'react-redux';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {selectUserId} from '../../store/users.js';
import {spacing} from '../../theme.js';

/** Names the members of `schedules` whose busy times are unknown or out of date. */
export default function AvailabilityStatus({circleId, schedules}) {
  const ownUserId = useSelector(selectUserId);
  const {formatLabels} = useMemberNames(circleId);
  const otherSchedules = schedules.filter(({userId}) => userId !== ownUserId);
  const listUserIds = status =>
    otherSchedules.filter(schedule => schedule.status === status).map(({userId}) => userId);
  const formatMessage = (key, userIds) =>
    t(key, {names: formatLabels(userIds), count: userIds.length});
  const [currentIds, staleIds, unknownIds] = ['current', 'stale', 'unknown'].map(listUserIds);
  const unknownKey =
    unknownIds.length === otherSchedules.length
      ? 'availability.allUnknown'
      : 'availability.unknownMembers';
  const isOwnUnknown = schedules.some(
    ({userId, status}) => userId === ownUserId && status === 'unknown',
  );

  return (
    <View style={styles.messages}>
      {isOwnUnknown && (
        <InlineMessage icon={ExclamationTriangleIcon} color="amber">
          {t('availability.ownUnknown')}
        </InlineMessage>
      )}
      {staleIds.length > 0 && (
        <InlineMessage icon={ExclamationTriangleIcon} color="amber">
          {formatMessage('availability.staleMembers', staleIds)}
        </InlineMessage>
      )}
      {unknownIds.length > 0 && (
        <InlineMessage icon={QuestionMarkCircleIcon}>
          {formatMessage(unknownKey, unknownIds)}
        </InlineMessage>
      )}
      {currentIds.length > 0 && currentIds.length === otherSchedules.length && (
        <InlineMessage icon={EyeSlashIcon}>
          {formatMessage('availability.sharingMembers', currentIds)}
        </InlineMessage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  messages: {gap: spacing.xs, paddingHorizontal: spacing.xs},
});
