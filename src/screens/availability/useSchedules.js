import {useMemo} from 'react';
import {addDays, toUtcDate} from '../../../functions/shared/dates.js';
import {useNowMs, useRegion} from '../../context/clock.jsx';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {selectSchedules} from '../../store/availability.js';

/** Returns the schedule of each member of `circleId` for `dayCount` days from the date `rangeStart`. */
export function useSchedules(circleId, rangeStart, dayCount) {
  const {timeZone} = useRegion();
  const utcDate = toUtcDate(useNowMs());
  const query = useMemo(
    () => ({rangeStart, rangeEnd: addDays(rangeStart, dayCount), timeZone, utcDate}),
    [dayCount, rangeStart, timeZone, utcDate],
  );
  return useFocusedSelector(state => selectSchedules(state, circleId, query));
}
