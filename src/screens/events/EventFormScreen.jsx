import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import {useSelector} from 'react-redux';
import Banner from '../../components/ui/Banner.jsx';
import {showToast} from '../../components/ui/toasts.js';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {createDraft, createOccurrenceDraft} from '../../domain/eventDrafts.js';
import {findClosestOccurrence, findOccurrence} from '../../domain/recurrence.js';
import {isRepeating, readSeries} from '../../domain/series.js';
import {listEditScopes, sliceSeries} from '../../domain/seriesEdits.js';
import {createTimedSpan, DEFAULT_START_TIME, getNextFullHour} from '../../domain/timeSpans.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {createEventFromDraft, saveEventEdits} from '../../services/events.js';
import {setEventReminder} from '../../services/reminders.js';
import {selectDefaultCircleId} from '../../store/circles.js';
import {selectRecord} from '../../store/records.js';
import {selectEventReminderOffset} from '../../store/reminders.js';
import EventForm from './EventForm.jsx';

const DEFAULT_DURATION_MINUTES = 60;

function NewEventForm({date, time, title, note, draft, initialReminderOffset}) {
  const navigation = useNavigation();
  const session = useSession();
  const {timeZone, today} = useRegion();
  const {formatSpan} = useDateFormatter();
  const circleId = useSelector(selectDefaultCircleId);
  const startsSoon = !time && (!date || date === today);
  const wallClock = startsSoon
    ? getNextFullHour(Date.now(), timeZone)
    : {date, time: time ?? DEFAULT_START_TIME};
  const span = createTimedSpan({...wallClock, durationMinutes: DEFAULT_DURATION_MINUTES, timeZone});

  function handleSubmit(newDraft, reminderOffset) {
    setEventReminder(session, createEventFromDraft(session, newDraft), reminderOffset);
    showToast(t('events.created', {time: formatSpan(newDraft)}));
    navigation.goBack();
  }

  return (
    <EventForm
      title={t('events.newTitle')}
      initialDraft={draft ?? createDraft({...span, circleId, title, note})}
      initialReminderOffset={initialReminderOffset}
      onSubmit={handleSubmit}
    />
  );
}

/** Returns whether `event` still has the occurrences that `scope` and `originalStart` name. */
function hasEditTarget(event, {scope, originalStart}) {
  if (!event || scope === 'series') {
    return Boolean(event);
  }
  return (
    isRepeating(event) &&
    Boolean(findOccurrence(event, originalStart)) &&
    listEditScopes(event, originalStart).includes(scope)
  );
}

function createEditDraft(event, {scope, originalStart}, timeZone) {
  if (scope === 'occurrence') {
    return createOccurrenceDraft(findOccurrence(event, originalStart));
  }
  const series = scope === 'following' ? sliceSeries(event, originalStart) : event;
  // A series keeps its zone. A single event takes the phone's, in which the form shows its times.
  return createDraft({
    ...series,
    timeZone: isRepeating(event) ? readSeries(event).timeZone : timeZone,
  });
}

function EditEventForm({eventId, scope, originalStart}) {
  const navigation = useNavigation();
  const session = useSession();
  const {timeZone} = useRegion();
  const event = useRecord('events', eventId);
  const savedReminderOffset = useSelector(
    state => event && selectEventReminderOffset(state, event),
  );
  const target = {scope, originalStart};
  const hasTarget = hasEditTarget(event, target);
  const [initialDraft] = useState(() => hasTarget && createEditDraft(event, target, timeZone));

  if (!initialDraft) {
    return <UnavailableScreen headerTitle={t('events.event')} />;
  }

  function handleSubmit(draft, reminderOffset) {
    const savedId = hasTarget
      ? saveEventEdits(session, event, {...target, initialDraft, draft})
      : createEventFromDraft(session, draft);
    setEventReminder(session, savedId, reminderOffset);
    const savedEvent = selectRecord(session.store.getState(), 'events', savedId);
    const occurrence =
      savedId === eventId ? findClosestOccurrence(savedEvent, originalStart) : null;
    navigation.popTo('EventDetail', {
      eventId: savedId,
      occurrenceStart: occurrence?.originalStart ?? savedEvent.start,
    });
  }

  return (
    <EventForm
      title={t('events.editTitle')}
      subtitle={(scope !== 'series' || initialDraft.repeat) && t(`events.scope.${scope}`)}
      initialDraft={initialDraft}
      initialReminderOffset={savedReminderOffset}
      isOccurrence={scope === 'occurrence'}
      onSubmit={handleSubmit}>
      {!hasTarget && <RemoteDeletionBanner />}
    </EventForm>
  );
}

function RemoteDeletionBanner() {
  // Saving "this and following" also removes the target, while the form slides away.
  const {submitCount, isValid} = useFormikContext();
  return submitCount > 0 && isValid ? null : (
    <Banner icon={ExclamationTriangleIcon} color="amber" message={t('events.deletedElsewhere')} />
  );
}

/**
 * A new event's route can give its `date`, `time`, `title` and `note`, or a whole `draft` and `initialReminderOffset`.
 * Event Detail opens an edit with `eventId`, `scope` and `originalStart`.
 */
export default function EventFormScreen({route: {params}}) {
  return params?.eventId ? <EditEventForm {...params} /> : <NewEventForm {...params} />;
}
