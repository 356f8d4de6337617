import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AdjustmentsHorizontalIcon from 'react-native-heroicons/outline/esm/AdjustmentsHorizontalIcon.js';
import ChevronLeftIcon from 'react-native-heroicons/outline/esm/ChevronLeftIcon.js';
import ChevronRightIcon from 'react-native-heroicons/outline/esm/ChevronRightIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import SegmentedControl from '../../components/ui/SegmentedControl.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {CALENDAR_VIEWS} from '../../domain/calendarPeriods.js';
import {useDateTimePicker} from '../../hooks/useDateTimePicker.jsx';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import CalendarFilterSheet from './CalendarFilterSheet.jsx';
import {useCalendarFilter} from './useCalendarFilter.js';

const PICKER_RANGE = {minimumDate: '1900-01-01', maximumDate: '2199-12-31'};

function formatPeriodTitle({view, dates, selectedDate, isNarrow, formatDate}) {
  if (view === 'month') {
    return formatDate(selectedDate, isNarrow ? 'monthYearShort' : 'monthYear');
  }
  if (view === 'day') {
    return formatDate(selectedDate, 'short');
  }
  return `${formatDate(dates[0], 'dayMonth')} – ${formatDate(dates.at(-1), 'dayMonth')}`;
}

export default function CalendarHeader({
  view,
  dates,
  selectedDate,
  onViewChange,
  onDateSelect,
  onShift,
}) {
  const navigation = useNavigation();
  const {today} = useRegion();
  const {formatDate} = useDateFormatter();
  const {showOverlay} = useOverlays();
  const pickDateTime = useDateTimePicker();
  const weekStartsOn = useWeekStartsOn();
  const hiddenCount = useCalendarFilter().hiddenIds.length;
  const isNarrow = useIsWindowNarrow();
  const year = selectedDate.slice(0, 4);

  async function openOptions() {
    const isImportChosen = await showOverlay(close => (
      <CalendarFilterSheet onImport={() => close(true)} />
    ));
    if (isImportChosen) {
      navigation.navigate('CalendarImport');
    }
  }

  async function handleTitlePress() {
    const date = await pickDateTime({
      title: t('calendar.goToDate'),
      mode: 'date',
      value: selectedDate,
      ...PICKER_RANGE,
      weekStartsOn,
    });
    if (date) {
      onDateSelect(date);
    }
  }

  return (
    <Header
      title={formatPeriodTitle({view, dates, selectedDate, isNarrow, formatDate})}
      subtitle={view !== 'month' && !today.startsWith(year) && year}
      titleHint={t('calendar.goToDate')}
      onTitlePress={handleTitlePress}
      actions={
        <>
          <IconButton
            icon={AdjustmentsHorizontalIcon}
            aria-label={t('calendar.options', {count: hiddenCount})}
            badgeCount={hiddenCount}
            onPress={openOptions}
          />
          <IconButton
            icon={PlusIcon}
            label={t('events.newTitle')}
            onPress={() => navigation.navigate('EventForm', {date: selectedDate})}
          />
        </>
      }>
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t(`calendar.previous.${view}`)}
          background="transparent"
          onPress={() => onShift(-1)}
        />
        <View style={styles.views}>
          <SegmentedControl
            options={CALENDAR_VIEWS.map(value => ({value, label: t(`calendar.views.${value}`)}))}
            value={view}
            onChange={onViewChange}
          />
        </View>
        <IconButton
          icon={ChevronRightIcon}
          label={t(`calendar.next.${view}`)}
          background="transparent"
          onPress={() => onShift(1)}
        />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', marginHorizontal: -spacing.sm},
  views: {flex: 1},
});
