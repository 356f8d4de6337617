import partition from 'lodash/partition.js';
import {StyleSheet, View} from 'react-native';
import Divider from '../../components/ui/Divider.jsx';
import Text from '../../components/ui/Text.jsx';
import {useRegion} from '../../context/clock.jsx';
import {isDayLong} from '../../domain/calendarLayout.js';
import {listVisibleDates} from '../../domain/calendarPeriods.js';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import DayColumn from './DayColumn.jsx';
import EntryBars from './EntryBars.jsx';
import TimeGrid, {GUTTER_WIDTH} from './TimeGrid.jsx';
import WeekStrip from './WeekStrip.jsx';

const MAX_ALL_DAY_LANES = 3;
const ALL_DAY_LANE_HEIGHT = 26;

/** The week or day view, by the length of `dates`: the week's days, the all-day row and the scrolling hours. */
export default function TimeGridView({dates, entries, onDayOpen, onAgendaOpen}) {
  const {today} = useRegion();
  const weekStartsOn = useWeekStartsOn();
  const isSingleDay = dates.length === 1;
  const [dayLongEntries, timedEntries] = partition(entries, isDayLong);
  // Directly under the week's days, a single day's bars would seem to span the week.
  const hasAllDayLabel = isSingleDay && dayLongEntries.length > 0;

  const header = (
    <>
      <View style={!isSingleDay && styles.besideGutter}>
        <WeekStrip
          dates={listVisibleDates('week', dates[0], weekStartsOn)}
          selectedDate={isSingleDay ? dates[0] : null}
          onDatePress={onDayOpen}
        />
      </View>
      {hasAllDayLabel && <Divider />}
      <View style={[styles.besideGutter, hasAllDayLabel && styles.belowDivider]}>
        {hasAllDayLabel && (
          <Text
            aria-hidden
            variant="label"
            color="textMuted"
            align="center"
            allowFontScaling={false}
            style={styles.allDayLabel}>
            {t('dates.allDay')}
          </Text>
        )}
        <EntryBars
          entries={dayLongEntries}
          dates={dates}
          maxLaneCount={MAX_ALL_DAY_LANES}
          laneHeight={ALL_DAY_LANE_HEIGHT}
          onOverflowPress={onAgendaOpen}
        />
      </View>
    </>
  );
  return (
    <TimeGrid header={header} includesToday={dates.includes(today)}>
      {dates.map(date => (
        <DayColumn
          key={date}
          date={date}
          entries={timedEntries}
          isWide={isSingleDay}
          onOverflowPress={onDayOpen}
        />
      ))}
    </TimeGrid>
  );
}

const styles = StyleSheet.create({
  besideGutter: {marginLeft: GUTTER_WIDTH},
  belowDivider: {marginTop: spacing.xs},
  allDayLabel: {
    position: 'absolute',
    top: 5,
    left: -GUTTER_WIDTH,
    width: GUTTER_WIDTH,
    fontWeight: '400',
  },
});
