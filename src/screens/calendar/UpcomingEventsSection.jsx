import {useNavigation} from '@react-navigation/native';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import {useSelector} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import Button from '../../components/ui/Button.jsx';
import DateBlock from '../../components/ui/DateBlock.jsx';
import PromptCard from '../../components/ui/PromptCard.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import ShowMoreButton from '../../components/ui/ShowMoreButton.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {isDayLong} from '../../domain/calendarLayout.js';
import {useRecord} from '../../hooks/useRecord.js';
import {useShownItems} from '../../hooks/useShownItems.js';
import {t} from '../../locales/i18n.js';
import {selectHasOwnEvents} from '../../store/events.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import MemberAvatars from '../requests/MemberAvatars.jsx';
import EntryRow from './EntryRow.jsx';
import {useEventEntries} from './useCalendarEntries.js';

const DAY_COUNT = 7;
const INITIAL_ROW_COUNT = 12;

function EmptyWeekPrompt() {
  const navigation = useNavigation();
  const hasEvents = useSelector(selectHasOwnEvents);
  return (
    <PromptCard
      icon={CalendarDaysIcon}
      color="violet"
      title={t('calendar.emptyTitle')}
      message={t('calendar.emptyMessage')}>
      <Button
        label={t(hasEvents ? 'calendar.addEvent' : 'calendar.createFirst')}
        onPress={() => navigation.navigate('EventForm')}
      />
    </PromptCard>
  );
}

/** `date` is set on the first row of each day. */
function UpcomingRow({entry, date}) {
  const {formatSpan, formatTime} = useDateFormatter();
  const {today} = useRegion();
  const request = useRecord('planRequests', entry.sourceRequestId);
  const startText = entry.allDay ? t('dates.allDay') : formatTime(entry.start);
  const hasSpanText =
    entry.firstDate !== entry.lastDate && (isDayLong(entry) || entry.firstDate < today);
  return (
    <EntryRow
      entry={entry}
      timeText={hasSpanText ? formatSpan(entry) : startText}
      leading={<DateBlock date={date} />}
      trailing={
        request && <MemberAvatars circleId={request.circleId} userIds={request.attendeeIds} />
      }
    />
  );
}

export default function UpcomingEventsSection() {
  const navigation = useNavigation();
  const {today} = useRegion();
  const entries = useEventEntries(today, addDays(today, DAY_COUNT));
  const isLoading = useSelector(state => selectIsLoading(state, 'events'));
  const {shownItems, nextPageSize, showNextPage} = useShownItems(entries, INITIAL_ROW_COUNT);

  if (entries.length === 0) {
    return isLoading ? <Skeleton /> : <EmptyWeekPrompt />;
  }
  const dates = shownItems.map(({firstDate}) => (firstDate < today ? today : firstDate));
  return (
    <>
      <SectionHeader
        title={t('calendar.nextDays')}
        detail={t('calendar.title')}
        onDetailPress={() => navigation.navigate('Calendar')}
      />
      <RowGroup>
        {shownItems.map((entry, index) => (
          <UpcomingRow
            key={entry.key}
            entry={entry}
            date={dates[index] === dates[index - 1] ? null : dates[index]}
          />
        ))}
        {nextPageSize > 0 && <ShowMoreButton count={nextPageSize} onPress={showNextPage} />}
      </RowGroup>
    </>
  );
}
