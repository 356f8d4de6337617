import {shallowEqual, useSelector} from 'react-redux';
import {useNowMs, useRegion} from '../../context/clock.jsx';
import {selectDueAlarms} from '../../store/alarms.js';

export function useDueAlarms() {
  const clock = {nowMs: useNowMs(), timeZone: useRegion().timeZone};
  return useSelector(state => selectDueAlarms(state, clock), shallowEqual);
}
