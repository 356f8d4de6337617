import {useFormikContext} from 'formik';
import isEqual from 'lodash/isEqual.js';
import {useRef} from 'react';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import SunIcon from 'react-native-heroicons/outline/esm/SunIcon.js';
import {useRegion} from '../../context/clock.jsx';
import {
  getSpanWallClocks,
  pickTimeSpan,
  setSpanAllDay,
  setSpanEnd,
  setSpanStart,
} from '../../domain/timeSpans.js';
import {t} from '../../locales/i18n.js';
import Divider from '../ui/Divider.jsx';
import SwitchRow from '../ui/SwitchRow.jsx';
import WallClockRow from './WallClockRow.jsx';

/** `RowGroup` rows that edit the form's time span, shown in the phone's zone. */
export default function TimeSpanRows() {
  const {values, setValues} = useFormikContext();
  const {timeZone} = useRegion();
  const span = pickTimeSpan(values);
  const wallClocks = getSpanWallClocks(span, timeZone);
  const setSpan = nextSpan => setValues(current => ({...current, ...nextSpan}));
  const lastToggleRef = useRef(null);

  // An all-day span has no times, so switching straight back restores the span instead of converting it.
  function handleAllDayChange(allDay) {
    const nextSpan = isEqual(lastToggleRef.current?.result, span)
      ? lastToggleRef.current.source
      : setSpanAllDay(span, allDay, timeZone);
    lastToggleRef.current = {source: span, result: nextSpan};
    setSpan(nextSpan);
  }

  return (
    <>
      <SwitchRow
        icon={SunIcon}
        title={t('dates.allDay')}
        value={span.allDay}
        onValueChange={handleAllDayChange}
      />
      <Divider />
      <WallClockRow
        name="start"
        icon={ClockIcon}
        title={t('form.starts')}
        dateLabel={t('form.startDate')}
        timeLabel={t('form.startTime')}
        value={wallClocks.start}
        onChange={wallClock => setSpan(setSpanStart(span, wallClock, timeZone))}
      />
      <Divider />
      <WallClockRow
        name="end"
        title={t('form.ends')}
        dateLabel={t('form.endDate')}
        timeLabel={t('form.endTime')}
        value={wallClocks.end}
        onChange={wallClock => setSpan(setSpanEnd(span, wallClock, timeZone))}
      />
    </>
  );
}
