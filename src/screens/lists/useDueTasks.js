import {shallowEqual} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import {useRegion} from '../../context/clock.jsx';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {selectDueTasks} from '../../store/lists.js';

const UPCOMING_DAY_COUNT = 7;

/** Returns the user's tasks that are overdue or due in the days that Home covers. */
export function useDueTasks() {
  const lastDate = addDays(useRegion().today, UPCOMING_DAY_COUNT - 1);
  return useFocusedSelector(state => selectDueTasks(state, lastDate), shallowEqual);
}
