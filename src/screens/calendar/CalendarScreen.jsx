import {useState} from 'react';
import {useSelector} from 'react-redux';
import {getMonthStart} from '../../../functions/shared/dates.js';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {listVisibleDates, shiftPeriod} from '../../domain/calendarPeriods.js';
import {useWeekStartsOn} from '../../hooks/useWeekStartsOn.js';
import {selectCircles} from '../../store/circles.js';
import {selectLocalValue} from '../../store/localValues.js';
import CircleDayView from '../availability/CircleDayView.jsx';
import DayScopePicker from '../availability/DayScopePicker.jsx';
import CalendarHeader from './CalendarHeader.jsx';
import MonthView from './MonthView.jsx';
import PeriodSwiper from './PeriodSwiper.jsx';
import TimeGridView from './TimeGridView.jsx';
import TodayButton from './TodayButton.jsx';
import {useCalendarEntries} from './useCalendarEntries.js';

const VIEW_STORAGE_KEY = 'calendarView';

export default function CalendarScreen() {
  const session = useSession();
  const {today} = useRegion();
  const weekStartsOn = useWeekStartsOn();
  const view = useSelector(state => selectLocalValue(state, VIEW_STORAGE_KEY)) ?? 'month';
  // Null follows today past midnight.
  const [pickedDate, setPickedDate] = useState(null);
  const selectedDate = pickedDate ?? today;
  const dates = listVisibleDates(view, selectedDate, weekStartsOn);
  const entries = useCalendarEntries(dates);
  const sharedCircles = useSelector(selectCircles).filter(({memberCount}) => memberCount > 1);
  const [pickedCircleId, setPickedCircleId] = useState(null);
  const dayCircleId = sharedCircles.some(({id}) => id === pickedCircleId) ? pickedCircleId : null;
  const isCurrentPeriod =
    view === 'month' ? getMonthStart(selectedDate) === getMonthStart(today) : dates.includes(today);

  const setView = nextView => session.setLocalValue(VIEW_STORAGE_KEY, nextView);
  const selectDate = date => setPickedDate(date === today ? null : date);
  const handleShift = periodCount =>
    selectDate(shiftPeriod(view, selectedDate, periodCount, today));

  function openDate(nextView, date) {
    selectDate(date);
    setView(nextView);
  }

  function renderView() {
    if (view === 'month') {
      return (
        <MonthView
          dates={dates}
          entries={entries}
          selectedDate={selectedDate}
          onDateSelect={selectDate}
          onDayOpen={date => openDate('day', date)}
        />
      );
    }
    if (view === 'day' && dayCircleId) {
      return <CircleDayView circleId={dayCircleId} date={selectedDate} />;
    }
    return (
      <TimeGridView
        dates={dates}
        entries={entries}
        onDayOpen={date => openDate('day', date)}
        onAgendaOpen={date => openDate('month', date)}
      />
    );
  }

  return (
    <Screen>
      <CalendarHeader
        view={view}
        dates={dates}
        selectedDate={selectedDate}
        onViewChange={setView}
        onDateSelect={selectDate}
        onShift={handleShift}
      />
      <SyncIndicator />
      {view === 'day' && sharedCircles.length > 0 && (
        <DayScopePicker
          circles={sharedCircles}
          selectedId={dayCircleId}
          onSelect={setPickedCircleId}
        />
      )}
      <PeriodSwiper onSwipe={handleShift}>{renderView()}</PeriodSwiper>
      {!isCurrentPeriod && <TodayButton onPress={() => selectDate(today)} />}
    </Screen>
  );
}
