import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {MAX_COMPACT_FONT_SCALE} from '../../theme.js';
import DayNumber from './DayNumber.jsx';

/** A button for each of `dates`, under its weekday's initial. */
export default function WeekStrip({dates, selectedDate, onDatePress}) {
  const {formatDate} = useDateFormatter();
  return (
    <View style={styles.strip}>
      {dates.map(date => (
        <View key={date} style={styles.column}>
          <Text
            aria-hidden
            variant="label"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.heading}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
          <Touchable
            aria-label={formatDate(date, 'long')}
            style={styles.button}
            onPress={() => onDatePress(date)}>
            <DayNumber date={date} isSelected={date === selectedDate} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row'},
  column: {flex: 1},
  heading: {position: 'absolute', top: 9, left: 0, right: 0},
  button: {alignItems: 'center', paddingTop: 26, paddingBottom: 6},
});
