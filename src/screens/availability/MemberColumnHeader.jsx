import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/ui/Avatar.jsx';
import Text from '../../components/ui/Text.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {MAX_COMPACT_FONT_SCALE} from '../../theme.js';

const ROTATED_NAME_LENGTH = 52;

function formatSchedule({dayStatus, busyIntervals, unknownIntervals}, formatTimeRange) {
  const formatIntervals = (key, intervals) =>
    intervals.length > 0 && t(key, {times: intervals.map(formatTimeRange).join(', ')});
  const phrases = [
    formatIntervals('availability.busyAt', busyIntervals),
    dayStatus === 'current'
      ? formatIntervals('availability.unknownAt', unknownIntervals)
      : t(`availability.status.${dayStatus}`),
  ];
  return phrases.filter(Boolean).join('. ') || t('availability.freeAllDay');
}

/** Names the member of a column. In a narrow column the name is rotated. */
export default function MemberColumnHeader({circleId, schedule, isNarrow}) {
  const {getLabel, getName} = useMemberNames(circleId);
  const {formatTimeRange} = useDateFormatter();
  const {userId, dayStatus} = schedule;
  const textProps = {numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE};
  return (
    <View
      accessible
      role="group"
      aria-label={`${getLabel(userId)}: ${formatSchedule(schedule, formatTimeRange)}`}
      style={styles.header}>
      <Avatar userId={userId} name={getName(userId)} size={isNarrow ? 20 : 28} />
      {isNarrow ? (
        <View style={styles.rotatedFrame}>
          <Text variant="label" style={styles.rotatedName} {...textProps}>
            {getLabel(userId)}
          </Text>
        </View>
      ) : (
        <Text variant="captionStrong" {...textProps}>
          {getLabel(userId)}
        </Text>
      )}
      {!isNarrow && dayStatus !== 'current' && (
        <Text
          variant="label"
          color={dayStatus === 'stale' ? 'amber' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t(`availability.status.${dayStatus}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flex: 1, alignItems: 'center'},
  rotatedFrame: {
    width: ROTATED_NAME_LENGTH,
    height: ROTATED_NAME_LENGTH,
    marginTop: 2,
    justifyContent: 'center',
  },
  rotatedName: {transform: [{rotate: '90deg'}]},
});
