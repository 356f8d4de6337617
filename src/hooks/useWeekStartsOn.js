import {useSelector} from 'react-redux';
import {useRegion} from '../context/clock.jsx';
import {selectProfile} from '../store/users.js';

/** Returns the first weekday (Sunday is 0): the user's choice, or else the region's. */
export function useWeekStartsOn() {
  const region = useRegion();
  return useSelector(state => selectProfile(state)?.weekStartsOn) ?? region.weekStartsOn;
}
