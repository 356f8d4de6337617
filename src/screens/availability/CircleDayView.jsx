import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {listUnknownIntervals} from '../../domain/availability.js';
import {isOverlapping} from '../../domain/recurrence.js';
import {getSpanInstants} from '../../domain/timeSpans.js';
import {t} from '../../locales/i18n.js';
import {selectUserId} from '../../store/users.js';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import HourSlots from '../calendar/HourSlots.jsx';
import NowLine from '../calendar/NowLine.jsx';
import TimeGrid, {GUTTER_WIDTH} from '../calendar/TimeGrid.jsx';
import HatchPattern from './HatchPattern.jsx';
import MemberColumn from './MemberColumn.jsx';
import MemberColumnHeader from './MemberColumnHeader.jsx';
import {useSchedules} from './useSchedules.js';

const MIN_WIDE_COLUMN_WIDTH = 60;

/** Returns the members' schedules on `date`, the user's first, each with `unknownIntervals` and `dayStatus`. */
function useDaySchedules(circleId, date) {
  const {timeZone} = useRegion();
  const ownUserId = useSelector(selectUserId);
  const schedules = useSchedules(circleId, date, 1);
  const bounds = getSpanInstants({allDay: true, start: date, end: addDays(date, 1)}, timeZone);
  return sortBy(schedules, ({userId}) => userId !== ownUserId).map(schedule => ({
    ...schedule,
    unknownIntervals: listUnknownIntervals(schedule, bounds),
    dayStatus:
      schedule.knownRange && isOverlapping(schedule.knownRange, bounds)
        ? schedule.status
        : 'unknown',
  }));
}

function UnknownLegend() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.swatch}>
        <HatchPattern />
      </View>
      <Text
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.legendText}>
        {t('availability.unknownLegend')}
      </Text>
    </View>
  );
}

/** The members of `circleId` side by side on `date`. A tap on an hour starts a request. */
export default function CircleDayView({circleId, date}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {today} = useRegion();
  const {formatDate} = useDateFormatter();
  const {width} = useWindowDimensions();
  const schedules = useDaySchedules(circleId, date);
  const isNarrow = (width - GUTTER_WIDTH) / schedules.length < MIN_WIDE_COLUMN_WIDTH;

  const header = (
    <>
      <View style={styles.members}>
        {schedules.map(schedule => (
          <MemberColumnHeader
            key={schedule.userId}
            circleId={circleId}
            schedule={schedule}
            isNarrow={isNarrow}
          />
        ))}
      </View>
      {schedules.some(({unknownIntervals}) => unknownIntervals.length > 0) && <UnknownLegend />}
    </>
  );
  return (
    <TimeGrid header={header} includesToday={date === today}>
      {date >= today && (
        <HourSlots
          label={t('availability.suggestPlanOn', {date: formatDate(date, 'long')})}
          onPress={time => navigation.navigate('RequestForm', {circleId, date, time})}
        />
      )}
      {schedules.map(schedule => (
        <MemberColumn key={schedule.userId} schedule={schedule} date={date} isNarrow={isNarrow} />
      ))}
      {date === today && <NowLine date={date} />}
    </TimeGrid>
  );
}

const useStyles = createThemedStyles(colors => ({
  members: {
    flexDirection: 'row',
    marginLeft: GUTTER_WIDTH,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  legendText: {flexShrink: 1, fontWeight: '400'},
  swatch: {
    width: 16,
    height: 16,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    overflow: 'hidden',
  },
}));
