import {useEffect} from 'react';
import {toUtcDate} from '../../../functions/shared/dates.js';
import {useNowMs, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {startAvailabilityPublisher} from '../../services/availabilityPublisher.js';

/** Keeps the user's shared busy times current while the user is signed in. */
export default function AvailabilitySync() {
  const session = useSession();
  const {timeZone} = useRegion();
  const utcDate = toUtcDate(useNowMs());
  useEffect(
    () => startAvailabilityPublisher(session, {utcDate, timeZone}),
    [session, timeZone, utcDate],
  );
  return null;
}
