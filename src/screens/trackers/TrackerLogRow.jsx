import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import FireSolidIcon from 'react-native-heroicons/solid/esm/FireIcon.js';
import {useSelector} from 'react-redux';
import Chip from '../../components/ui/Chip.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {computeStreak} from '../../domain/streak.js';
import {getCurrentPeriodTotal, isTargetMet} from '../../domain/trackerTotals.js';
import {t} from '../../locales/i18n.js';
import {selectDayEntries} from '../../store/trackers.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';
import TrackerIcon from './TrackerIcon.jsx';
import {formatStatus} from './trackerPhrases.js';
import {useLogActions} from './useLogActions.js';
import {useNumberFormatter} from './useNumberFormatter.js';
import {useTrackerHistory} from './useTrackerHistory.js';
import ValuePicker from './ValuePicker.jsx';

function LogButton({color, isFilled, ...buttonProps}) {
  return (
    <IconButton
      color={isFilled ? 'onPrimary' : 'text'}
      background={isFilled ? color : 'fill'}
      {...buttonProps}
    />
  );
}

function StreakChip({tracker: {period, color}, streak}) {
  return (
    <View role="img" aria-label={t(`trackers.streakLabels.${period}`, {streak})}>
      <Chip
        icon={FireSolidIcon}
        label={t(`trackers.streaks.${period}`, {count: streak})}
        color={color}
        style={styles.streak}
      />
    </View>
  );
}

/** A tracker's status with the control that logs today. A number has to be typed, so its button calls `onOpenForm`. */
export default function TrackerLogRow({tracker, onPress, onOpenForm, onLogged}) {
  const history = useTrackerHistory(tracker);
  const {today} = history;
  const {id, name, kind, color} = tracker;
  const {formatNumber} = useNumberFormatter();
  const {incrementCount, setChecked, setRating} = useLogActions(tracker, onLogged);
  const lastValue = useSelector(state => selectDayEntries(state, id, today).at(-1)?.value);
  const streak = useMemo(() => computeStreak(history), [history]);
  const periodTotal = getCurrentPeriodTotal(history);
  const isMet = isTargetMet(tracker, periodTotal);
  const isChecked = lastValue === 1;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable style={styles.summary} onPress={onPress}>
          <TrackerIcon tracker={tracker} />
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <Text variant="bodyStrong" style={styles.name}>
                {name}
              </Text>
              {streak > 0 && <StreakChip tracker={tracker} streak={streak} />}
            </View>
            <Text variant="caption" color="textMuted">
              {formatStatus(tracker, periodTotal, formatNumber)}
            </Text>
          </View>
        </Touchable>
        {kind === 'count' && (
          <LogButton
            icon={PlusIcon}
            label={t('trackers.log.increment', {name})}
            color={color}
            isFilled={isMet}
            onPress={() => incrementCount(today)}
          />
        )}
        {kind === 'number' && (
          <LogButton
            icon={PlusIcon}
            label={t('trackers.log.enterAmount', {name})}
            color={color}
            isFilled={isMet}
            onPress={onOpenForm}
          />
        )}
        {kind === 'yesno' && (
          <LogButton
            role="checkbox"
            aria-checked={isChecked}
            icon={CheckIcon}
            label={t('trackers.log.check', {name})}
            color={color}
            isFilled={isChecked}
            onPress={() => setChecked(today, !isChecked)}
          />
        )}
      </View>
      {kind === 'scale' && (
        <ValuePicker
          tracker={tracker}
          value={lastValue}
          onChange={value => setRating(today, value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: {flex: 1, gap: 2},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  name: {flexShrink: 1},
  streak: {gap: 3, paddingLeft: 6, paddingRight: spacing.sm, paddingVertical: 1},
});
