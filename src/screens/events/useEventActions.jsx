import {useNavigation} from '@react-navigation/native';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import ForwardIcon from 'react-native-heroicons/outline/esm/ForwardIcon.js';
import {useSelector} from 'react-redux';
import {MAX_SERIES_EXCEPTIONS} from '../../../functions/shared/limits.js';
import {showUndoToast} from '../../components/ui/toasts.js';
import VisibilitySheet from '../../components/VisibilitySheet.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {createOccurrenceDraft} from '../../domain/eventDrafts.js';
import {isRepeating} from '../../domain/series.js';
import {listEditScopes} from '../../domain/seriesEdits.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteOccurrences, setEventCircle} from '../../services/events.js';
import {selectIsFormerCircle} from '../../store/circles.js';
import {selectEventReminderOffset} from '../../store/reminders.js';

const SCOPE_ICONS = {occurrence: CalendarIcon, following: ForwardIcon, series: ArrowPathIcon};

/** Returns the press handlers of Event Detail for `occurrence` of `event`. */
export function useEventActions(event, occurrence) {
  const navigation = useNavigation();
  const session = useSession();
  const {timeZone} = useRegion();
  const {showMenu, showOverlay} = useOverlays();
  const reminderOffset = useSelector(state => selectEventReminderOffset(state, event));
  const {originalStart} = occurrence;
  const isInFormerCircle = useSelector(state => selectIsFormerCircle(state, event.circleId));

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
        icon: SCOPE_ICONS[scope],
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

  async function handleShare() {
    const circleId = await showOverlay(close => (
      <VisibilitySheet
        initialCircleId={event.circleId}
        boundCircleId={event.sourceRequestId && event.circleId}
        subtitle={isRepeating(event) && t('events.shareSeriesHint')}
        onSubmit={close}
      />
    ));
    if (circleId !== undefined) {
      setEventCircle(session, event, circleId);
    }
  }

  return {isInFormerCircle, handleEdit, handleDelete, handleDuplicate, handleShare};
}
