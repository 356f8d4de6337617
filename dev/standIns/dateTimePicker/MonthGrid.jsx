import {Pressable, StyleSheet, Text, View} from 'react-native';
import {
  addMonths,
  getDayOfMonth,
  getMonthStart,
  getWeekStart,
  listDates,
} from '../../../functions/shared/dates.js';
import {formatDate} from './formatDate.js';

const STEPS = [
  {label: 'Previous year', symbol: '«', monthCount: -12},
  {label: 'Previous month', symbol: '‹', monthCount: -1},
  {label: 'Next month', symbol: '›', monthCount: 1},
  {label: 'Next year', symbol: '»', monthCount: 12},
];

function Day({date, isSelected, isDisabled, colors, onPress}) {
  return (
    <Pressable
      accessibilityRole="radio"
      accessibilityLabel={formatDate(date, {dateStyle: 'long'})}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.day,
        pressed && {backgroundColor: colors.fill},
        isSelected && {backgroundColor: colors.accent},
        isDisabled && styles.disabled,
      ]}>
      <Text style={[styles.dayText, {color: isSelected ? colors.onAccent : colors.text}]}>
        {getDayOfMonth(date)}
      </Text>
    </Pressable>
  );
}

export default function MonthGrid({value, firstDate, lastDate, weekStartsOn, colors, onChange}) {
  const monthStart = getMonthStart(value);
  const dates = listDates(getWeekStart(monthStart, weekStartsOn), 6 * 7);

  return (
    <View>
      <View style={styles.header}>
        <Text style={[styles.title, {color: colors.text}]}>
          {formatDate(value, {month: 'long', year: 'numeric'})}
        </Text>
        {STEPS.map(({label, symbol, monthCount}) => (
          <Pressable
            key={label}
            accessibilityRole="button"
            accessibilityLabel={label}
            onPress={() => onChange(addMonths(value, monthCount))}
            style={({pressed}) => [styles.day, pressed && {backgroundColor: colors.fill}]}>
            <Text style={[styles.stepText, {color: colors.accent}]}>{symbol}</Text>
          </Pressable>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.slice(0, 7).map(date => (
          <Text key={date} style={[styles.cell, styles.weekday, {color: colors.muted}]}>
            {formatDate(date, {weekday: 'short'})}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.map(date => (
          <View key={date} style={[styles.cell, styles.dayCell]}>
            {getMonthStart(date) === monthStart && (
              <Day
                date={date}
                isSelected={date === value}
                isDisabled={date < firstDate || date > lastDate}
                colors={colors}
                onPress={() => onChange(date)}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: 10},
  title: {flex: 1, fontSize: 17, fontWeight: '600'},
  stepText: {fontSize: 24},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '14.28%'},
  weekday: {paddingVertical: 6, fontSize: 13, fontWeight: '600', textAlign: 'center'},
  dayCell: {height: 44, alignItems: 'center'},
  day: {width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center'},
  dayText: {fontSize: 17},
  disabled: {opacity: 0.3},
});
