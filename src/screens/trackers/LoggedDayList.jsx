import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import ChartBarIcon from 'react-native-heroicons/outline/esm/ChartBarIcon.js';
import {useSelector} from 'react-redux';
import {getMonthStart} from '../../../functions/shared/dates.js';
import ListContent from '../../components/ui/ListContent.jsx';
import PromptCard from '../../components/ui/PromptCard.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {listLoggedDates} from '../../domain/trackerTotals.js';
import {t} from '../../locales/i18n.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import LoggedDayRow from './LoggedDayRow.jsx';

function isSameMonth(date, otherDate) {
  return Boolean(otherDate) && getMonthStart(date) === getMonthStart(otherDate);
}

/** The days that have entries, newest first, in one card per month. `children` scroll above them. */
export default function LoggedDayList({
  history: {tracker, totalsByDate, today},
  onOpenDay,
  children,
}) {
  const {formatDate} = useDateFormatter();
  const isLoading = useSelector(state => selectIsLoading(state, 'trackerEntries'));
  const dates = useMemo(() => [...listLoggedDates(totalsByDate)].reverse(), [totalsByDate]);

  function renderDay({item: date, index}) {
    const isFirst = !isSameMonth(date, dates[index - 1]);
    return (
      <>
        {isFirst && (
          <SectionHeader
            title={
              isSameMonth(date, today) ? t('trackers.entries.title') : formatDate(date, 'monthYear')
            }
          />
        )}
        <LoggedDayRow
          tracker={tracker}
          date={date}
          total={totalsByDate.get(date)}
          isFirst={isFirst}
          isLast={!isSameMonth(date, dates[index + 1])}
          onPress={() => onOpenDay(date)}
        />
      </>
    );
  }

  const emptyState = tracker.archived ? null : (
    <PromptCard
      icon={ChartBarIcon}
      color={tracker.color}
      title={t('trackers.entries.emptyTitle')}
      message={t('trackers.entries.emptyMessage')}
    />
  );

  return (
    <ListContent
      data={dates}
      keyExtractor={date => date}
      renderItem={renderDay}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
