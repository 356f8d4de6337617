import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {useColors} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {listRecentDays} from '../../domain/trackerTotals.js';
import {getTint, MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE} from '../../theme.js';
import {formatValue} from './trackerPhrases.js';
import {useLogActions} from './useLogActions.js';
import {useNumberFormatter} from './useNumberFormatter.js';
import {useOpenDay} from './useOpenDay.js';
import {useTrackerHistory} from './useTrackerHistory.js';

const DAY_COUNT = 7;
const TEXT_COLORS = {complete: 'onPrimary', partial: 'text', empty: 'textMuted'};

/** The last seven days. Pressing one toggles it for a yes-no tracker, and opens it for the other kinds. */
export default function RecentDaysStrip({tracker}) {
  const colors = useColors();
  const {formatDate, formatRelativeDate} = useDateFormatter();
  const {formatNumber} = useNumberFormatter();
  const {setChecked} = useLogActions(tracker);
  const openDay = useOpenDay(tracker);
  const days = listRecentDays(useTrackerHistory(tracker), DAY_COUNT);
  const color = colors[tracker.color];
  const statusStyles = {
    complete: {backgroundColor: color, borderColor: color},
    partial: {backgroundColor: getTint(color), borderColor: color},
    empty: {backgroundColor: colors.fill, borderColor: colors.fill},
  };

  return (
    <View style={styles.strip}>
      {days.map(({date, total, status}) => (
        <Touchable
          key={date}
          aria-label={`${formatRelativeDate(date, 'weekday')}, ${tracker.name}, ${formatValue(tracker, total, formatNumber)}`}
          style={styles.target}
          onPress={() => (tracker.kind === 'yesno' ? setChecked(date, !total) : openDay(date))}>
          <View style={[styles.day, statusStyles[status]]}>
            <Text
              variant="label"
              color={TEXT_COLORS[status]}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', marginHorizontal: -3, marginTop: -7, marginBottom: -6},
  target: {flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 3},
  day: {
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
  },
});
