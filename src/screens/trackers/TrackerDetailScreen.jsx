import {useState} from 'react';
import ArchiveBoxIcon from 'react-native-heroicons/outline/esm/ArchiveBoxIcon.js';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/esm/EllipsisHorizontalIcon.js';
import PencilIcon from 'react-native-heroicons/outline/esm/PencilIcon.js';
import BackButton from '../../components/ui/BackButton.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import Footer from '../../components/ui/Footer.jsx';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import ReminderRow from '../reminders/ReminderRow.jsx';
import LoggedDayList from './LoggedDayList.jsx';
import MissingTrackerScreen from './MissingTrackerScreen.jsx';
import TrackerChart from './TrackerChart.jsx';
import {formatGoal} from './trackerPhrases.js';
import TrackerStatistics from './TrackerStatistics.jsx';
import {useNumberFormatter} from './useNumberFormatter.js';
import {useOpenDay} from './useOpenDay.js';
import {useTrackerActions} from './useTrackerActions.js';
import {useTrackerHistory} from './useTrackerHistory.js';

function TrackerDetail({navigation, tracker}) {
  const trackerId = tracker.id;
  const history = useTrackerHistory(tracker);
  const {formatDate} = useDateFormatter();
  const {formatNumber} = useNumberFormatter();
  const {openMenu, restoreTracker} = useTrackerActions(tracker);
  const openDay = useOpenDay(tracker);
  const [selectedDate, setSelectedDate] = useState(null);

  return (
    <Screen>
      <Header
        title={tracker.name}
        subtitle={formatGoal(tracker, formatNumber)}
        leading={<BackButton />}
        actions={
          <>
            <IconButton
              icon={PencilIcon}
              label={t('trackers.editTitle')}
              onPress={() => navigation.navigate('TrackerForm', {trackerId})}
            />
            <IconButton
              icon={EllipsisHorizontalIcon}
              label={t('common.moreOptions')}
              onPress={openMenu}
            />
          </>
        }>
        <TrackerStatistics history={history} />
      </Header>
      <LoggedDayList history={history} onOpenDay={openDay}>
        {tracker.archived && (
          <Banner
            icon={ArchiveBoxIcon}
            message={t('trackers.archive.banner')}
            actionLabel={t('trackers.archive.restore')}
            onAction={restoreTracker}
          />
        )}
        <TrackerChart
          history={history}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
          onOpenDay={openDay}
        />
        {!tracker.archived && (
          <RowGroup>
            <ReminderRow targetType="tracker" targetId={trackerId} />
          </RowGroup>
        )}
      </LoggedDayList>
      {!tracker.archived && (
        <Footer>
          <Button
            label={
              selectedDate
                ? t('trackers.entries.logForDate', {date: formatDate(selectedDate)})
                : t('trackers.entries.log')
            }
            onPress={() => navigation.navigate('TrackerEntryForm', {trackerId, date: selectedDate})}
          />
        </Footer>
      )}
    </Screen>
  );
}

export default function TrackerDetailScreen({navigation, route}) {
  const tracker = useRecord('trackers', route.params.trackerId);
  return tracker ? (
    <TrackerDetail navigation={navigation} tracker={tracker} />
  ) : (
    <MissingTrackerScreen />
  );
}
