import {shallowEqual, useSelector} from 'react-redux';
import {useNowMs, useRegion} from '../../context/clock.jsx';
import {selectDueAlarms} from '../../store/alarms.js';

export function useDueAlarms() {
  const {today, timeZone} = useRegion();
  const clock = {nowMs: useNowMs(), today, timeZone};
  return useSelector(state => selectDueAlarms(state, clock), shallowEqual);
}
