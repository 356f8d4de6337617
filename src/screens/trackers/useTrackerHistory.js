import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useRegion} from '../../context/clock.jsx';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {selectTotalsByDate} from '../../store/trackers.js';

/** Returns the `history` that streaks and totals are computed from. */
export function useTrackerHistory(tracker) {
  const totalsByDate = useSelector(state => selectTotalsByDate(state, tracker.id));
  const {today} = useRegion();
  const weekStartsOn = useWeekStartsOn();
  return useMemo(
    () => ({tracker, totalsByDate, today, weekStartsOn}),
    [totalsByDate, today, tracker, weekStartsOn],
  );
}
