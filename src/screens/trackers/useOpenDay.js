import {useNavigation} from '@react-navigation/native';
import PencilIcon from 'react-native-heroicons/outline/esm/PencilIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import {useStore} from 'react-redux';
import {useDateFormatter} from '../../context/clock.jsx';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {selectDayEntries} from '../../store/trackers.js';
import {formatValue} from './trackerPhrases.js';
import {useNumberFormatter} from './useNumberFormatter.js';

/** Returns `openDay(date)`, which opens the entry form. For a day with several entries it first asks which one. */
export function useOpenDay(tracker) {
  const navigation = useNavigation();
  const store = useStore();
  const {showMenu} = useOverlays();
  const {formatDateTime, formatRelativeDate} = useDateFormatter();
  const {formatNumber} = useNumberFormatter();
  const openForm = params =>
    navigation.navigate('TrackerEntryForm', {trackerId: tracker.id, ...params});

  return function openDay(date) {
    const entries = selectDayEntries(store.getState(), tracker.id, date);
    if (entries.length <= 1) {
      openForm({date, entryId: entries[0]?.id});
      return;
    }
    const entryOptions = entries.map(({id, value, note, loggedAt}) => ({
      icon: PencilIcon,
      label:
        tracker.kind === 'count'
          ? `+${formatNumber(value)}`
          : formatValue(tracker, value, formatNumber),
      subtitle: note ?? t('trackers.entries.loggedAt', {time: formatDateTime(loggedAt)}),
      onPress: () => openForm({entryId: id}),
    }));
    showMenu({
      title: formatRelativeDate(date),
      subtitle: tracker.name,
      options: [
        !tracker.archived && {
          icon: PlusIcon,
          label: t('trackers.entries.add'),
          onPress: () => openForm({date}),
        },
        ...entryOptions,
      ],
    });
  };
}
