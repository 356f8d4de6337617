import chunk from 'lodash/chunk.js';
import {View} from 'react-native';
import {getMonthStart} from '../../../functions/shared/dates.js';
import Card from '../../components/ui/Card.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {filterEntriesOnDate} from '../../domain/calendarLayout.js';
import {t} from '../../locales/i18n.js';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import DayNumber from './DayNumber.jsx';
import EntryBars from './EntryBars.jsx';

const MAX_LANE_COUNT = 3;
const LANE_HEIGHT = 17;

function DayCell({date, entryCount, selectedDate, onPress}) {
  const styles = useStyles();
  const {today} = useRegion();
  const {formatDate} = useDateFormatter();
  const labelParts = [
    formatDate(date, 'long'),
    date === today && t('dates.today'),
    t('calendar.eventCount', {count: entryCount}),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={date === selectedDate}
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.cell}
      onPress={() => onPress(date)}>
      <DayNumber
        date={date}
        isSelected={date === selectedDate}
        isMuted={getMonthStart(date) !== getMonthStart(selectedDate)}
      />
    </Touchable>
  );
}

/** The weeks of `dates`, with `entries` as titled bars. */
export default function MonthGrid({dates, entries, selectedDate, onDatePress}) {
  const styles = useStyles();
  const {formatDate} = useDateFormatter();
  const weeks = chunk(dates, 7);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(date => (
          <Text
            key={date}
            variant="label"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.weekday}>
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      {/* Keys are positions, so a change of month reuses the native views. */}
      {weeks.map((weekDates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          <View style={styles.cells}>
            {weekDates.map((date, dayIndex) => (
              <DayCell
                key={dayIndex}
                date={date}
                entryCount={filterEntriesOnDate(entries, date).length}
                selectedDate={selectedDate}
                onPress={onDatePress}
              />
            ))}
          </View>
          <EntryBars
            entries={entries}
            dates={weekDates}
            maxLaneCount={MAX_LANE_COUNT}
            laneHeight={LANE_HEIGHT}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  weekdays: {flexDirection: 'row', paddingTop: 2, paddingBottom: 6},
  weekday: {flex: 1, textTransform: 'uppercase'},
  week: {minHeight: 60, paddingTop: 29, borderTopWidth: 1, borderTopColor: colors.border},
  cells: {position: 'absolute', inset: 0, flexDirection: 'row'},
  cell: {flex: 1, alignItems: 'center', paddingTop: 3},
}));
