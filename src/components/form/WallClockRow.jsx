import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme.js';
import Icon from '../ui/Icon.jsx';
import Text from '../ui/Text.jsx';
import DateTimeButton from './DateTimeButton.jsx';
import FieldError from './FieldError.jsx';

/** Edits `value`, a `{date, time}` whose time can be absent, and shows the error of the Formik field `name`. */
export default function WallClockRow({name, icon, title, dateLabel, timeLabel, value, onChange}) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.icon}>{icon && <Icon icon={icon} />}</View>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <View style={styles.buttons}>
          <DateTimeButton
            mode="date"
            label={dateLabel}
            value={value.date}
            onChange={date => onChange({...value, date})}
          />
          {value.time && (
            <DateTimeButton
              mode="time"
              label={timeLabel}
              value={value.time}
              onChange={time => onChange({...value, time})}
            />
          )}
        </View>
      </View>
      <FieldError name={name} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: spacing.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md},
  icon: {width: 22, height: 44, justifyContent: 'center'},
  // Equal title widths make the start row and the end row wrap at the same window width.
  title: {minWidth: 46},
  buttons: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  error: {paddingBottom: spacing.sm},
});
