import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {layOutBlocks} from '../../domain/calendarLayout.js';
import {t} from '../../locales/i18n.js';
import EntryBlock from './EntryBlock.jsx';
import {getColumnStyle} from './entryStyles.js';
import HourSlots from './HourSlots.jsx';
import NowLine from './NowLine.jsx';
import {MINUTE_HEIGHT} from './TimeGrid.jsx';

/** The 24 hours of `date`, with the timed `entries` on it. `isWide` is for a column that fills the screen. */
export default function DayColumn({date, entries, isWide}) {
  const navigation = useNavigation();
  const {formatDate} = useDateFormatter();
  const {timeZone, today} = useRegion();
  return (
    <View style={styles.column}>
      <HourSlots
        label={t('calendar.addEventOn', {date: formatDate(date, 'long')})}
        onPress={time => navigation.navigate('EventForm', {date, time})}
      />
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

const styles = StyleSheet.create({
  column: {flex: 1},
});
