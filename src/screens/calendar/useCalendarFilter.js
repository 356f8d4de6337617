import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useSession} from '../../context/session.js';
import {selectCircles} from '../../store/circles.js';
import {selectLocalValue} from '../../store/localValues.js';

/** Stands for the user's private events among the circle IDs of the filter. */
export const PRIVATE_FILTER_ID = 'private';

const STORAGE_KEY = 'calendarHiddenIds';

/** Returns the IDs of the circles that the calendar hides on this phone, and `setHiddenIds`. */
export function useCalendarFilter() {
  const session = useSession();
  const circles = useSelector(selectCircles);
  const storedIds = useSelector(state => selectLocalValue(state, STORAGE_KEY));
  // A circle that the user left has no switch, so it must not stay hidden.
  const hiddenIds = useMemo(
    () =>
      (storedIds ?? []).filter(
        id => id === PRIVATE_FILTER_ID || circles.some(circle => circle.id === id),
      ),
    [circles, storedIds],
  );
  return {hiddenIds, setHiddenIds: ids => session.setLocalValue(STORAGE_KEY, ids)};
}
