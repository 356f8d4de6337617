import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens the event or request of `entry`. */
export function useOpenEntry(entry) {
  const navigation = useNavigation();
  return () =>
    entry.requestId
      ? navigation.navigate('RequestDetail', {requestId: entry.requestId})
      : navigation.navigate('EventDetail', {
          eventId: entry.id,
          occurrenceStart: entry.originalStart,
        });
}
