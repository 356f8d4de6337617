import {StyleSheet, View} from 'react-native';
import ArchiveBoxIcon from 'react-native-heroicons/outline/esm/ArchiveBoxIcon.js';
import {useSelector} from 'react-redux';
import BackButton from '../../components/ui/BackButton.jsx';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import Row from '../../components/ui/Row.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {t} from '../../locales/i18n.js';
import {selectArchivedTrackers, selectTrackerEntries} from '../../store/trackers.js';
import {spacing} from '../../theme.js';
import TrackerIcon from './TrackerIcon.jsx';
import {useTrackerActions} from './useTrackerActions.js';

function ArchivedTrackerCard({tracker, onPress}) {
  const entryCount = useSelector(state => selectTrackerEntries(state, tracker.id).length);
  const {restoreTracker} = useTrackerActions(tracker);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Row
          leading={<TrackerIcon tracker={tracker} />}
          title={tracker.name}
          subtitle={t('trackers.entries.count', {count: entryCount})}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <Button
        isCompact
        variant="secondary"
        label={t('trackers.archive.restore')}
        aria-label={t('trackers.archive.restoreLabel', {name: tracker.name})}
        onPress={restoreTracker}
      />
    </Card>
  );
}

export default function ArchivedTrackersScreen({navigation}) {
  const trackers = useSelector(selectArchivedTrackers);
  return (
    <Screen>
      <Header
        title={t('trackers.archive.title')}
        subtitle={t('trackers.archive.subtitle')}
        leading={<BackButton />}
      />
      <ListContent
        data={trackers}
        renderItem={({item}) => (
          <ArchivedTrackerCard
            tracker={item}
            onPress={() => navigation.navigate('TrackerDetail', {trackerId: item.id})}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ArchiveBoxIcon}
            color="private"
            title={t('trackers.archive.emptyTitle')}
            message={t('trackers.archive.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm},
  summary: {flex: 1},
});
