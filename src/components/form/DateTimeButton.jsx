import {useDateFormatter} from '../../context/clock.jsx';
import {useDateTimePicker} from '../../hooks/useDateTimePicker.jsx';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import ChoiceChip from '../ui/ChoiceChip.jsx';

/** A pill that shows a date or a time, by `mode`, and opens the picker for it. */
export default function DateTimeButton({label, mode, value, onChange, ...pickerOptions}) {
  const pickDateTime = useDateTimePicker();
  const weekStartsOn = useWeekStartsOn();
  const {formatClockTime, formatDate} = useDateFormatter();
  const text = mode === 'date' ? formatDate(value) : formatClockTime(value);

  async function handlePress() {
    const pickedValue = await pickDateTime({
      title: label,
      mode,
      value,
      weekStartsOn,
      ...pickerOptions,
    });
    if (pickedValue && pickedValue !== value) {
      onChange(pickedValue);
    }
  }

  return (
    <ChoiceChip
      role="button"
      aria-label={`${label}, ${text}`}
      label={text}
      background="fill"
      onPress={handlePress}
    />
  );
}
