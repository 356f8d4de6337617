// An entry is an occurrence, or an open request (which has `requestId`), with what the calendar needs to draw it.
import {useEffect, useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {getMembershipId} from '../../../functions/shared/collections.js';
import {addDays} from '../../../functions/shared/dates.js';
import {useNowMs, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {expandOccurrences, sortSpans} from '../../domain/recurrence.js';
import {getSpanDates} from '../../domain/timeSpans.js';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {t} from '../../locales/i18n.js';
import {selectCircles} from '../../store/circles.js';
import {selectOccurrences} from '../../store/events.js';
import {selectRecords} from '../../store/records.js';
import {selectTentativeRequests} from '../../store/requests.js';
import {selectUserId} from '../../store/users.js';
import {PRIVATE_FILTER_ID, useCalendarFilter} from './useCalendarFilter.js';

function toTentativeEvent({id, title, circleId, currentProposal}) {
  return {...currentProposal, id, requestId: id, title, circleId};
}

/** Returns `occurrences` as entries. Only another member's event has an `ownerName`. */
function useEntries(occurrences) {
  const {timeZone} = useRegion();
  const userId = useSelector(selectUserId);
  const circles = useSelector(selectCircles);
  const memberships = useSelector(state => selectRecords(state, 'memberships'));

  return useMemo(() => {
    function getOwnerName({ownerId, circleId}) {
      if (!ownerId || ownerId === userId) {
        return null;
      }
      const membershipId = getMembershipId(circleId, ownerId);
      return (
        memberships.find(({id}) => id === membershipId)?.displayName ?? t('common.formerMember')
      );
    }

    return occurrences.map(occurrence => {
      const circle = circles.find(({id}) => id === occurrence.circleId);
      return {
        ...occurrence,
        ...getSpanDates(occurrence, timeZone),
        key: `${occurrence.id} ${occurrence.originalStart}`,
        color: circle?.color ?? 'private',
        circleName: circle?.name,
        ownerName: getOwnerName(occurrence),
      };
    });
  }, [circles, memberships, occurrences, timeZone, userId]);
}

function useOccurrences(rangeStart, rangeEnd) {
  const {timeZone} = useRegion();
  return useFocusedSelector(state => selectOccurrences(state, rangeStart, rangeEnd, timeZone));
}

/** Returns the entries of all events from `rangeStart` to the exclusive `rangeEnd`. */
export function useEventEntries(rangeStart, rangeEnd) {
  return useEntries(useOccurrences(rangeStart, rangeEnd));
}

/** Returns the entries of the events and open requests on the consecutive `dates` that pass the calendar's filter. */
export function useCalendarEntries(dates) {
  const rangeStart = dates[0];
  const rangeEnd = addDays(dates.at(-1), 1);
  const session = useSession();
  const nowMs = useNowMs();
  const {timeZone} = useRegion();
  const {hiddenIds} = useCalendarFilter();
  const occurrences = useOccurrences(rangeStart, rangeEnd);
  const requests = useSelector(state => selectTentativeRequests(state, nowMs), shallowEqual);

  useEffect(() => {
    session.loadSharedEventsFrom(rangeStart);
  }, [rangeStart, session]);

  const shownOccurrences = useMemo(() => {
    const proposals = expandOccurrences(requests.map(toTentativeEvent), {
      rangeStart,
      rangeEnd,
      timeZone,
    });
    return sortSpans(
      [...occurrences, ...proposals].filter(
        ({circleId}) => !hiddenIds.includes(circleId ?? PRIVATE_FILTER_ID),
      ),
      timeZone,
    );
  }, [hiddenIds, occurrences, rangeEnd, rangeStart, requests, timeZone]);
  return useEntries(shownOccurrences);
}
