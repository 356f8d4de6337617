import {useNavigation} from '@react-navigation/native';
import {useDateFormatter} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';

/** Returns the props of a button that opens `entry`. Its label says what colour, outline and initial show. */
export function useEntryButton(entry) {
  const navigation = useNavigation();
  const {formatSpan} = useDateFormatter();
  const labelParts = [
    entry.title,
    formatSpan(entry),
    entry.place,
    entry.requestId && t('calendar.tentative'),
    entry.ownerName && t('events.ownedBy', {name: entry.ownerName}),
    entry.circleId ? (entry.circleName ?? t('visibility.formerCircle')) : t('visibility.private'),
  ];
  return {
    'aria-label': labelParts.filter(Boolean).join(', '),
    onPress: () =>
      entry.requestId
        ? navigation.navigate('RequestDetail', {requestId: entry.requestId})
        : navigation.navigate('EventDetail', {
            eventId: entry.id,
            occurrenceStart: entry.originalStart,
          }),
  };
}
