import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {fromWallClock, toWallClock} from '../../functions/shared/timeZones.js';

// The native pickers take an instant, so a date needs some time and a time needs some date.
const REFERENCE_WALL_CLOCK = {date: '2000-01-01', time: '12:00'};

function getNativeProps({mode, value, minimumDate, maximumDate, onChange}) {
  // Android applies date limits in the device's zone whatever timeZoneName is. UTC has no skipped times.
  const timeZone = mode === 'date' ? getTimeZone() : 'UTC';

  function toNativeDate(fields) {
    return new Date(fromWallClock({...REFERENCE_WALL_CLOCK, ...fields}, timeZone));
  }

  return {
    mode,
    timeZoneName: timeZone,
    value: toNativeDate({[mode]: value}),
    minimumDate: minimumDate ? toNativeDate({date: minimumDate}) : undefined,
    maximumDate: maximumDate ? toNativeDate({date: maximumDate}) : undefined,
    onValueChange: (event, nativeDate) => onChange(toWallClock(nativeDate, timeZone)[mode]),
  };
}

function InlinePicker({variant = 'calendar', colorScheme, accentColor, textColor, ...props}) {
  return (
    <DateTimePicker
      {...getNativeProps(props)}
      display={props.mode === 'date' && variant === 'calendar' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={accentColor}
      textColor={textColor}
    />
  );
}

function DialogPicker({variant, uses24HourClock, weekStartsOn, onChange, onDismiss, ...props}) {
  const handleChange = useEffectEvent(value => onChange(value));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getDialogOptions = useEffectEvent(() => ({
    ...getNativeProps({...props, onChange: value => handleChange(value)}),
    display: props.mode === 'date' && variant === 'wheels' ? 'spinner' : 'default',
    is24Hour: uses24HourClock,
    firstDayOfWeek: weekStartsOn,
  }));

  useEffect(() => {
    let isMounted = true;
    const options = getDialogOptions();
    DateTimePickerAndroid.open({
      ...options,
      onDismiss() {
        if (isMounted) {
          handleDismiss();
        }
      },
      onError(error) {
        handleDismiss();
        throw error;
      },
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(options.mode);
    };
  }, []);

  return null;
}

export function createDateTimePicker() {
  const isInline = Platform.OS === 'ios';
  return {isInline, Picker: isInline ? InlinePicker : DialogPicker};
}
