import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import {useSelector} from 'react-redux';
import {getDayOfMonth} from '../../../functions/shared/dates.js';
import ArchIcon from '../../components/ui/ArchIcon.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import EntryRow from './EntryRow.jsx';
import {useCalendarFilter} from './useCalendarFilter.js';

/** Lists `entries`, those of `date`. */
export default function DayAgenda({date, entries}) {
  const navigation = useNavigation();
  const {today} = useRegion();
  const {formatDate, formatSpan, formatTimeRange} = useDateFormatter();
  const isLoading = useSelector(state => selectIsLoading(state, 'events'));
  const isFiltered = useCalendarFilter().hiddenIds.length > 0;
  const title =
    date === today
      ? t('calendar.todayTitle', {weekday: formatDate(date, 'weekday'), day: getDayOfMonth(date)})
      : formatDate(date, 'long');

  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title={title}
          detail={entries.length > 0 && t('calendar.eventCount', {count: entries.length})}
        />
      </View>
      {entries.length === 0 && isLoading ? (
        <Skeleton cardCount={1} />
      ) : (
        <RowGroup>
          {entries.map(entry => (
            <EntryRow
              key={entry.key}
              entry={entry}
              timeText={
                entry.firstDate === entry.lastDate ? formatTimeRange(entry) : formatSpan(entry)
              }
            />
          ))}
          {entries.length === 0 && (
            <Row
              leading={<ArchIcon icon={PlusIcon} color="violet" width={36} />}
              title={t(isFiltered ? 'calendar.emptyFilteredDay' : 'calendar.emptyDay')}
              subtitle={t('calendar.addEvent')}
              onPress={() => navigation.navigate('EventForm', {date})}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.sm},
});
