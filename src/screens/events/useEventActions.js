import {useNavigation} from '@react-navigation/native';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import {useSelector} from 'react-redux';
import {MAX_SERIES_EXCEPTIONS} from '../../../functions/shared/limits.js';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {createOccurrenceDraft} from '../../domain/eventDrafts.js';
import {isRepeating} from '../../domain/series.js';
import {listEditScopes} from '../../domain/seriesEdits.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteOccurrences, setEventCircle} from '../../services/events.js';
import {selectCircles} from '../../store/circles.js';
import {selectEventReminderOffset} from '../../store/reminders.js';

/** Returns the press handlers of Event Detail for `occurrence` of `event`. */
export function useEventActions(event, occurrence) {
  const navigation = useNavigation();
  const session = useSession();
  const {timeZone} = useRegion();
  const {showMenu} = useOverlays();
  const circles = useSelector(selectCircles);
  const reminderOffset = useSelector(state => selectEventReminderOffset(state, event.id));
  const {originalStart} = occurrence;
  const isInFormerCircle =
    Boolean(event.circleId) && !circles.some(({id}) => id === event.circleId);

  /** Calls `onChoose` with the scope that the user picks, or at once if the event does not repeat. */
  function chooseScope({title, isDestructive, onChoose}) {
    if (!isRepeating(event)) {
      onChoose('series');
      return;
    }
    const scopes = listEditScopes(event, originalStart);
    showMenu({
      title,
      subtitle: scopes.includes('occurrence')
        ? occurrence.title
        : t('events.exceptionLimit', {max: MAX_SERIES_EXCEPTIONS}),
      // A former member cannot change what the circle reads, only remove it.
      options: (isInFormerCircle ? ['series'] : scopes).map(scope => ({
        label: t(`events.scope.${scope}`),
        isDestructive,
        onPress: () => onChoose(scope),
      })),
    });
  }

  function handleEdit() {
    chooseScope({
      title: t('events.editRepeating'),
      onChoose: scope =>
        navigation.navigate('EventForm', {eventId: event.id, scope, originalStart}),
    });
  }

  function handleDelete() {
    chooseScope({
      title: t('events.deleteRepeating'),
      isDestructive: true,
      onChoose(scope) {
        navigation.goBack();
        showUndoToast(
          t('events.deleted'),
          deleteOccurrences(session, event, {scope, originalStart}),
        );
      },
    });
  }

  function handleDuplicate() {
    const keepsCircle =
      event.ownerId === session.userId && !event.sourceRequestId && !isInFormerCircle;
    const draft = createOccurrenceDraft({
      ...occurrence,
      timeZone,
      circleId: keepsCircle ? event.circleId : null,
    });
    navigation.navigate('EventForm', {draft, initialReminderOffset: reminderOffset});
  }

  function handleShare() {
    // A plan can only be taken out of its circle.
    const audiences = [
      {id: null, name: t('visibility.private')},
      ...(event.sourceRequestId ? [] : circles),
    ];
    showMenu({
      title: t('visibility.title'),
      subtitle: t(isRepeating(event) ? 'events.shareSeriesHint' : 'events.shareHint'),
      options: audiences.map(({id, name}) => ({
        icon: id ? UsersIcon : LockClosedIcon,
        label: name,
        isSelected: id === (event.circleId ?? null),
        onPress: () => setEventCircle(session, event, id),
      })),
    });
  }

  return {isInFormerCircle, handleEdit, handleDelete, handleDuplicate, handleShare};
}
