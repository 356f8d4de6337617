import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {filterEntriesOnDate} from '../../domain/calendarLayout.js';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {spacing} from '../../theme.js';
import DayAgenda from './DayAgenda.jsx';
import MonthGrid from './MonthGrid.jsx';
import {TODAY_BUTTON_CLEARANCE} from './TodayButton.jsx';

/** The height of the agenda's title and first row. */
const AGENDA_PREVIEW_HEIGHT = 130;

/** The month's grid above the agenda of `selectedDate`. A tap on the selected day opens it. */
export default function MonthView({dates, entries, selectedDate, onDateSelect, onDayOpen}) {
  const bottomInset = useBottomInset();
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const gridHeightRef = useRef(0);

  function handleDatePress(date) {
    if (date === selectedDate) {
      onDayOpen(date);
      return;
    }
    onDateSelect(date);
    // On a short screen the agenda starts behind the tab bar.
    const hiddenHeight =
      gridHeightRef.current + AGENDA_PREVIEW_HEIGHT + bottomInset - viewportHeightRef.current;
    if (hiddenHeight > 0) {
      scrollRef.current.scrollTo({y: hiddenHeight});
    }
  }

  return (
    <ScrollContent
      ref={scrollRef}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottomInset + TODAY_BUTTON_CLEARANCE},
      ]}
      onLayout={({nativeEvent}) => (viewportHeightRef.current = nativeEvent.layout.height)}>
      <View onLayout={({nativeEvent}) => (gridHeightRef.current = nativeEvent.layout.height)}>
        <MonthGrid
          dates={dates}
          entries={entries}
          selectedDate={selectedDate}
          onDatePress={handleDatePress}
        />
      </View>
      <DayAgenda date={selectedDate} entries={filterEntriesOnDate(entries, selectedDate)} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm, paddingTop: spacing.sm},
});
