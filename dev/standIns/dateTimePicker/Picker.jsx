import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {isValidDate} from '../../../functions/shared/dates.js';
import MonthGrid from './MonthGrid.jsx';
import {DateWheels, TimeWheels} from './Wheels.jsx';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const SYSTEM_COLORS = {
  light: {
    accent: '#27375A',
    onAccent: '#FFFFFF',
    text: '#1B2540',
    muted: '#596580',
    fill: '#EAEEF5',
  },
  dark: {
    accent: '#B9CBF5',
    onAccent: '#121A2E',
    text: '#EDF1F9',
    muted: '#A0ACC6',
    fill: '#252F48',
  },
};

export default function Picker({
  mode,
  value,
  minimumDate,
  maximumDate,
  uses24HourClock = true,
  weekStartsOn = 1,
  colorScheme = 'light',
  accentColor = SYSTEM_COLORS[colorScheme].accent,
  textColor = SYSTEM_COLORS[colorScheme].text,
  variant = 'calendar',
  onChange,
}) {
  const [draftText, setDraftText] = useState(null);
  const colors = {...SYSTEM_COLORS[colorScheme], accent: accentColor, text: textColor};
  const range = {firstDate: minimumDate ?? '1900-01-01', lastDate: maximumDate ?? '2100-12-31'};

  function clampDate(date) {
    if (date < range.firstDate) {
      return range.firstDate;
    }
    return date > range.lastDate ? range.lastDate : date;
  }

  function selectValue(nextValue) {
    setDraftText(null);
    onChange(mode === 'date' ? clampDate(nextValue) : nextValue);
  }

  function handleChangeText(text) {
    if (mode === 'date' ? isValidDate(text) : TIME_PATTERN.test(text)) {
      selectValue(text);
    } else {
      setDraftText(text);
    }
  }

  const controlProps = {value, colors, onChange: selectValue};
  return (
    <View style={styles.container}>
      {mode === 'time' && <TimeWheels {...controlProps} uses24HourClock={uses24HourClock} />}
      {mode === 'date' && variant === 'wheels' && <DateWheels {...controlProps} {...range} />}
      {mode === 'date' && variant === 'calendar' && (
        <MonthGrid {...controlProps} {...range} weekStartsOn={weekStartsOn} />
      )}
      <TextInput
        accessibilityLabel="Picker value"
        placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
        placeholderTextColor={colors.muted}
        value={draftText ?? value}
        onChangeText={handleChangeText}
        onBlur={() => setDraftText(null)}
        style={[styles.input, {color: colors.muted}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {width: '100%', maxWidth: 360, alignSelf: 'center'},
  input: {minHeight: 44, borderRadius: 14, fontSize: 15, textAlign: 'center'},
});
