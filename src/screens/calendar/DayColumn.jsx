import {useNavigation} from '@react-navigation/native';
import clamp from 'lodash-es/clamp.js';
import {useRef} from 'react';
import {Pressable, View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {getMinuteOfDay, layOutBlocks} from '../../domain/calendarLayout.js';
import {t} from '../../locales/i18n.js';
import {radii} from '../../theme.js';
import EntryBlock from './EntryBlock.jsx';
import {getColumnStyle} from './entryStyles.js';

export const HOUR_HEIGHT = 48;

const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** Keeps the start of a scroll from highlighting a slot. */
const PRESS_DELAY_MS = 80;

function NowLine({date}) {
  const styles = useStyles();
  const {timeZone} = useRegion();
  const top = getMinuteOfDay(useNowMs(), date, timeZone) * MINUTE_HEIGHT;
  return (
    <View style={[styles.nowLine, {top}]}>
      <View style={styles.nowDot} />
    </View>
  );
}

/** One button for all hours of `date`. It starts an event at the touched hour, or the default one for a screen reader. */
function EmptySlots({date}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatDate} = useDateFormatter();
  const hourRef = useRef(null);

  function handlePressIn({nativeEvent}) {
    hourRef.current = clamp(Math.floor(nativeEvent.locationY / HOUR_HEIGHT), 0, 23);
  }

  function handlePress() {
    const hour = hourRef.current;
    const time = Number.isInteger(hour) ? `${String(hour).padStart(2, '0')}:00` : undefined;
    navigation.navigate('EventForm', {date, time});
  }

  return (
    <Pressable
      role="button"
      aria-label={t('calendar.addEventOn', {date: formatDate(date, 'long')})}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={styles.slots}
      onPressIn={handlePressIn}
      onPress={handlePress}>
      {({pressed}) =>
        pressed &&
        Number.isInteger(hourRef.current) && (
          <View style={[styles.pressedSlot, {top: hourRef.current * HOUR_HEIGHT}]} />
        )
      }
    </Pressable>
  );
}

/** The 24 hours of `date`, with the timed `entries` on it. `isWide` is for a column that fills the screen. */
export default function DayColumn({date, entries, isWide}) {
  const styles = useStyles();
  const {timeZone, today} = useRegion();
  return (
    <View style={styles.column}>
      <EmptySlots date={date} />
      {layOutBlocks(entries, date, timeZone).map(
        ({entry, startMinute, endMinute, laneIndex, laneCount}) => (
          <EntryBlock
            key={entry.key}
            entry={entry}
            isWide={isWide}
            laneCount={laneCount}
            height={(endMinute - startMinute) * MINUTE_HEIGHT}
            style={[
              getColumnStyle({index: laneIndex, columnCount: laneCount}),
              {top: startMinute * MINUTE_HEIGHT},
            ]}
          />
        ),
      )}
      {date === today && <NowLine date={date} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {flex: 1},
  slots: {position: 'absolute', inset: 0},
  pressedSlot: {
    height: HOUR_HEIGHT,
    borderRadius: 6,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 8,
    height: 8,
    top: -3,
    left: -3,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
