import {useFormikContext} from 'formik';
import xor from 'lodash/xor.js';
import {StyleSheet, View} from 'react-native';
import {getWeekday} from '../../../functions/shared/dates.js';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {useColors} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {listVisibleDates} from '../../domain/calendarPeriods.js';
import {getRepeatWeekdays} from '../../domain/repeatSettings.js';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';

/** Edits the `weekdays` of the repeat settings in the Formik context. One weekday always stays chosen. */
export default function WeekdayField({startDate}) {
  const colors = useColors();
  const {values, setFieldValue} = useFormikContext();
  const {formatDate} = useDateFormatter();
  const weekDates = listVisibleDates('week', startDate, useWeekStartsOn());
  const weekdays = getRepeatWeekdays(values, startDate);

  return (
    <View style={styles.row}>
      {weekDates.map(date => {
        const isChosen = weekdays.includes(getWeekday(date));
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={formatDate(date, 'weekday')}
            style={styles.target}
            onPress={() => setFieldValue('weekdays', xor(weekdays, [getWeekday(date)]).sort())}>
            <View style={[styles.disc, {backgroundColor: colors[isChosen ? 'primary' : 'fill']}]}>
              <Text
                variant="captionStrong"
                color={isChosen ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatDate(date, 'weekdayInitial')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginHorizontal: -spacing.sm},
  target: {flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
