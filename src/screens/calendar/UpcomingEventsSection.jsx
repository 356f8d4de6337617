import {useNavigation} from '@react-navigation/native';
import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import {useSelector} from 'react-redux';
import {addDays} from '../../../functions/shared/dates.js';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import Button from '../../components/ui/Button.jsx';
import DateBlock from '../../components/ui/DateBlock.jsx';
import PromptCard from '../../components/ui/PromptCard.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {getSpanDates} from '../../domain/timeSpans.js';
import {t} from '../../locales/i18n.js';
import {selectOccurrences} from '../../store/events.js';
import {selectIsLoading} from '../../store/syncStatus.js';

export default function UpcomingEventsSection() {
  const navigation = useNavigation();
  const {timeZone, today} = useRegion();
  const {formatTimeRange} = useDateFormatter();
  const events = useSelector(state => selectOccurrences(state, today, addDays(today, 7), timeZone));
  const isLoading = useSelector(state => selectIsLoading(state, 'events'));

  if (events.length === 0) {
    return isLoading ? (
      <Skeleton />
    ) : (
      <PromptCard
        icon={CalendarDaysIcon}
        color="violet"
        title={t('calendar.emptyTitle')}
        message={t('calendar.emptyMessage')}>
        <Button
          label={t('calendar.createFirst')}
          onPress={() => navigation.navigate('EventForm')}
        />
      </PromptCard>
    );
  }
  return (
    <>
      <SectionHeader title={t('calendar.nextDays')} />
      <RowGroup>
        {events.map(event => (
          <Row
            key={event.id + event.originalStart}
            leading={<DateBlock date={getSpanDates(event, timeZone).firstDate} />}
            title={event.title}
            subtitle={formatTimeRange(event)}
            trailing={<VisibilityChip circleId={event.circleId} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
