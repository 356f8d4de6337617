import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useRegion} from '../../context/clock.jsx';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {selectTrackerEntries} from '../../store/trackers.js';

/** Returns the `history` that streaks and totals are computed from. */
export function useTrackerHistory(tracker) {
  const entries = useSelector(state => selectTrackerEntries(state, tracker.id));
  const {today} = useRegion();
  const weekStartsOn = useWeekStartsOn();
  return useMemo(
    () => ({tracker, entries, today, weekStartsOn}),
    [entries, today, tracker, weekStartsOn],
  );
}
