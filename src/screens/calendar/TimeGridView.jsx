import clamp from 'lodash-es/clamp.js';
import partition from 'lodash-es/partition.js';
import range from 'lodash-es/range.js';
import {useRef} from 'react';
import {ScrollView, View} from 'react-native';
import Card from '../../components/ui/Card.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {getMinuteOfDay, isDayLong} from '../../domain/calendarLayout.js';
import {listVisibleDates} from '../../domain/calendarPeriods.js';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import DayColumn, {HOUR_HEIGHT} from './DayColumn.jsx';
import EntryBars from './EntryBars.jsx';
import {TODAY_BUTTON_CLEARANCE} from './TodayButton.jsx';
import WeekStrip from './WeekStrip.jsx';

const HOURS = range(24);
const GUTTER_WIDTH = 44;
const DEFAULT_FIRST_HOUR = 8;
const HOURS_BEFORE_NOW = 4;
const MAX_ALL_DAY_LANES = 3;
const ALL_DAY_LANE_HEIGHT = 26;

function HourLines() {
  const styles = useStyles();
  const {formatHour} = useDateFormatter();
  return (
    <View aria-hidden>
      {HOURS.map(hour => (
        <View key={hour} style={styles.hour}>
          <Text
            variant="label"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.hourLabel}>
            {formatHour(hour)}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
    </View>
  );
}

/** The week or day view, by the length of `dates`: the week's days, the all-day row and the scrolling hours. */
export default function TimeGridView({dates, entries, onDayOpen, onAgendaOpen}) {
  const styles = useStyles();
  const {timeZone, today} = useRegion();
  const weekStartsOn = useWeekStartsOn();
  const paddingBottom = useBottomInset() + TODAY_BUTTON_CLEARANCE;
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const isSingleDay = dates.length === 1;
  const [dayLongEntries, timedEntries] = partition(entries, isDayLong);

  function scrollToInitialHour() {
    if (hasScrolledRef.current) {
      return;
    }
    hasScrolledRef.current = true;
    const currentHour = Math.floor(getMinuteOfDay(Date.now(), today, timeZone) / 60);
    const hour = dates.includes(today)
      ? clamp(DEFAULT_FIRST_HOUR, currentHour - HOURS_BEFORE_NOW, currentHour)
      : DEFAULT_FIRST_HOUR;
    scrollRef.current.scrollTo({y: hour * HOUR_HEIGHT, animated: false});
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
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
      </View>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, {paddingBottom}]}
        onContentSizeChange={scrollToInitialHour}>
        <View>
          <HourLines />
          <View style={styles.columns}>
            {dates.map(date => (
              <DayColumn key={date} date={date} entries={timedEntries} isWide={isSingleDay} />
            ))}
          </View>
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flex: 1,
    gap: 0,
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  header: {
    paddingRight: spacing.xs,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  besideGutter: {marginLeft: GUTTER_WIDTH},
  content: {paddingTop: spacing.md, paddingRight: spacing.xs},
  hour: {height: HOUR_HEIGHT, flexDirection: 'row', alignItems: 'flex-start'},
  hourLabel: {width: GUTTER_WIDTH, top: -7, fontWeight: '400'},
  hourLine: {flex: 1, height: 1, backgroundColor: colors.border},
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER_WIDTH,
    right: 0,
    flexDirection: 'row',
  },
}));
