import partition from 'lodash-es/partition.js';
import {StyleSheet, View} from 'react-native';
import {useRegion} from '../../context/clock.jsx';
import {isDayLong} from '../../domain/calendarLayout.js';
import {listVisibleDates} from '../../domain/calendarPeriods.js';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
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

  const header = (
    <>
      <View style={!isSingleDay && styles.besideGutter}>
        <WeekStrip
          dates={listVisibleDates('week', dates[0], weekStartsOn)}
          selectedDate={isSingleDay ? dates[0] : null}
          onDatePress={onDayOpen}
        />
      </View>
      <View style={styles.besideGutter}>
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
        <DayColumn key={date} date={date} entries={timedEntries} isWide={isSingleDay} />
      ))}
    </TimeGrid>
  );
}

const styles = StyleSheet.create({
  besideGutter: {marginLeft: GUTTER_WIDTH},
});
