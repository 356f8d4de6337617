import {useSelector} from 'react-redux';
import {useSession} from '../../context/session.js';
import {useRecord} from '../../hooks/useRecord.js';
import {setEventReminder} from '../../services/reminders.js';
import {selectEventReminderOffset} from '../../store/reminders.js';
import EventReminderRow from '../reminders/EventReminderRow.jsx';

/** The user's reminder for `event`, saved as soon as it changes. A confirmed plan offers its circle's default. */
export default function SavedReminderRow({event}) {
  const session = useSession();
  const circle = useRecord('circles', event.circleId);
  const offsetMinutes = useSelector(state => selectEventReminderOffset(state, event));
  return (
    <EventReminderRow
      value={offsetMinutes}
      suggestedValue={event.sourceRequestId ? circle?.defaultReminderMinutes : null}
      allDay={event.allDay}
      onChange={nextOffset => setEventReminder(session, event.id, nextOffset)}
    />
  );
}
