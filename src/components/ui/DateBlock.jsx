import {StyleSheet, View} from 'react-native';
import {getDayOfMonth} from '../../../functions/shared/dates.js';
import {useDateFormatter} from '../../context/clock.jsx';
import {MAX_COMPACT_FONT_SCALE} from '../../theme.js';
import Text from './Text.jsx';

/** The weekday above the day's number. Without `date` it keeps the column's width. */
export default function DateBlock({date}) {
  const {formatDate} = useDateFormatter();
  if (!date) {
    return <View style={styles.block} />;
  }
  return (
    <View style={styles.block}>
      <Text
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.weekday}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {width: 34, alignItems: 'center'},
  weekday: {textTransform: 'uppercase'},
});
