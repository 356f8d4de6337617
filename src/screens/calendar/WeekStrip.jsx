import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {MAX_COMPACT_FONT_SCALE} from '../../theme.js';
import DayNumber from './DayNumber.jsx';

/** A button for each of `dates`, with its weekday and day number. */
export default function WeekStrip({dates, selectedDate, onDatePress}) {
  const {formatDate} = useDateFormatter();
  return (
    <View style={styles.strip}>
      {dates.map(date => (
        <Touchable
          key={date}
          aria-label={formatDate(date, 'long')}
          style={styles.day}
          onPress={() => onDatePress(date)}>
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
          <DayNumber date={date} isSelected={date === selectedDate} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 6},
});
