import {useFormikContext} from 'formik';
import {addDays, getWeekday, listDates} from '../../../functions/shared/dates.js';
import {fromWallClock} from '../../../functions/shared/timeZones.js';
import ChipRow from '../../components/ui/ChipRow.jsx';
import ChoiceChip from '../../components/ui/ChoiceChip.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {moveSpanStart} from '../../domain/timeSpans.js';

const SATURDAY = 6;

function listPresets(today) {
  const nextSaturday = listDates(addDays(today, 2), 7).find(date => getWeekday(date) === SATURDAY);
  return [
    {date: today, time: '19:00'},
    {date: addDays(today, 1), time: '19:00'},
    {date: nextSaturday, time: '11:00'},
  ];
}

/** Chips that move a timed proposal to a common start in one tap. */
export default function StartPresets() {
  const {values, setValues} = useFormikContext();
  const {timeZone, today} = useRegion();
  const {formatClockTime, formatRelativeDate} = useDateFormatter();
  const nowMs = useNowMs();

  if (values.allDay) {
    return null;
  }
  const presets = listPresets(today).filter(
    preset => Date.parse(fromWallClock(preset, timeZone)) > nowMs,
  );
  return (
    <ChipRow>
      {presets.map(preset => (
        <ChoiceChip
          key={`${preset.date} ${preset.time}`}
          label={`${formatRelativeDate(preset.date, 'weekdayShort')} ${formatClockTime(preset.time)}`}
          isSelected={fromWallClock(preset, timeZone) === values.start}
          onPress={() => setValues(moveSpanStart(values, preset, timeZone))}
        />
      ))}
    </ChipRow>
  );
}
