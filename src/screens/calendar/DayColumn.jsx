import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {layOutBlocks} from '../../domain/calendarLayout.js';
import {t} from '../../locales/i18n.js';
import CascadedBlocks from './CascadedBlocks.jsx';
import EntryBlock from './EntryBlock.jsx';
import HourSlots from './HourSlots.jsx';
import NowLine from './NowLine.jsx';

/** The 24 hours of `date`, with the timed `entries` on it. `isWide` is for a column that fills the screen. */
export default function DayColumn({date, entries, isWide, onOverflowPress}) {
  const navigation = useNavigation();
  const {formatDate} = useDateFormatter();
  const {timeZone, today} = useRegion();
  return (
    <View style={styles.column}>
      <HourSlots
        label={t('calendar.addEventOn', {date: formatDate(date, 'long')})}
        onPress={time => navigation.navigate('EventForm', {date, time})}
      />
      {isWide ? (
        layOutBlocks(entries, date, timeZone).map(block => (
          <EntryBlock key={block.entry.key} isWide block={block} />
        ))
      ) : (
        <CascadedBlocks date={date} entries={entries} onOverflowPress={onOverflowPress} />
      )}
      {date === today && <NowLine date={date} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
});
