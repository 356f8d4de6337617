import range from 'lodash/range.js';
import {useEffect, useRef} from 'react';
import {Pressable, ScrollView, StyleSheet, Text, View} from 'react-native';
import {
  addMonths,
  countDaysBetween,
  getDayOfMonth,
  getMonthStart,
  listDates,
} from '../../../functions/shared/dates.js';
import {formatDate} from './formatDate.js';

const ROW_HEIGHT = 44;
const VISIBLE_ROW_COUNT = 5;

/** Each option's `value` is the picker's whole value after that option is chosen. */
function Wheel({label, options, value, colors, onChange}) {
  const scrollViewRef = useRef(null);
  const selectedIndex = options.findIndex(option => option.value === value);

  useEffect(() => {
    scrollViewRef.current.scrollTo({y: selectedIndex * ROW_HEIGHT, animated: false});
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.wheelContent}>
      {options.map((option, index) => (
        <Pressable
          key={option.text}
          accessibilityRole="radio"
          accessibilityLabel={`${label} ${option.text}`}
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={[styles.row, index === selectedIndex && {backgroundColor: colors.fill}]}>
          <Text
            style={[styles.text, {color: index === selectedIndex ? colors.text : colors.muted}]}>
            {option.text}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

function padNumber(number) {
  return String(number).padStart(2, '0');
}

function formatTime(hour, minute) {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

function getYear(date) {
  return Number(date.slice(0, 4));
}

export function TimeWheels({uses24HourClock, ...wheelProps}) {
  const [selectedHour, selectedMinute] = wheelProps.value.split(':').map(Number);
  const periodStartHour = selectedHour < 12 ? 0 : 12;
  const hours = uses24HourClock ? range(24) : range(periodStartHour, periodStartHour + 12);

  const hourOptions = hours.map(hour => ({
    text: uses24HourClock ? padNumber(hour) : hour % 12 || 12,
    value: formatTime(hour, selectedMinute),
  }));
  const minuteOptions = range(60).map(minute => ({
    text: padNumber(minute),
    value: formatTime(selectedHour, minute),
  }));
  const periodOptions = [
    {text: 'AM', value: formatTime(selectedHour % 12, selectedMinute)},
    {text: 'PM', value: formatTime((selectedHour % 12) + 12, selectedMinute)},
  ];

  return (
    <View style={styles.wheels}>
      <Wheel {...wheelProps} label="Hour" options={hourOptions} />
      <Wheel {...wheelProps} label="Minute" options={minuteOptions} />
      {!uses24HourClock && <Wheel {...wheelProps} label="Period" options={periodOptions} />}
    </View>
  );
}

export function DateWheels({firstDate, lastDate, ...wheelProps}) {
  const {value} = wheelProps;
  const monthStart = getMonthStart(value);
  const dayCount = countDaysBetween(monthStart, addMonths(monthStart, 1));

  const dayOptions = listDates(monthStart, dayCount).map(date => ({
    text: getDayOfMonth(date),
    value: date,
  }));
  const monthOptions = range(1, 13)
    .map(month => addMonths(value, month - Number(value.slice(5, 7))))
    .map(date => ({text: formatDate(date, {month: 'long'}), value: date}));
  const yearOptions = range(getYear(firstDate), getYear(lastDate) + 1).map(year => ({
    text: year,
    value: addMonths(value, (year - getYear(value)) * 12),
  }));

  return (
    <View style={styles.wheels}>
      <Wheel {...wheelProps} label="Day" options={dayOptions} />
      <Wheel {...wheelProps} label="Month" options={monthOptions} />
      <Wheel {...wheelProps} label="Year" options={yearOptions} />
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: {flexDirection: 'row', gap: 8, height: VISIBLE_ROW_COUNT * ROW_HEIGHT},
  wheelContent: {paddingVertical: ((VISIBLE_ROW_COUNT - 1) / 2) * ROW_HEIGHT},
  row: {height: ROW_HEIGHT, borderRadius: 12, alignItems: 'center', justifyContent: 'center'},
  text: {fontSize: 20},
});
