import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import ShowMoreButton from '../../components/ui/ShowMoreButton.jsx';
import {useRegion} from '../../context/clock.jsx';
import {useShownItems} from '../../hooks/useShownItems.js';
import {t} from '../../locales/i18n.js';
import {selectHomeTrackers} from '../../store/trackers.js';
import {spacing} from '../../theme.js';
import TrackerLogRow from './TrackerLogRow.jsx';

const INITIAL_ROW_COUNT = 10;

export default function TodayTrackersSection() {
  const navigation = useNavigation();
  const {today} = useRegion();
  const trackers = useSelector(state => selectHomeTrackers(state, today));
  const {shownItems, nextPageSize, showNextPage} = useShownItems(trackers, INITIAL_ROW_COUNT);
  if (trackers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('trackers.homeTitle')}
        detail={t('trackers.seeAll')}
        onDetailPress={() => navigation.navigate('Trackers')}
      />
      <RowGroup>
        {shownItems.map(tracker => (
          <View key={tracker.id} style={styles.row}>
            <TrackerLogRow
              tracker={tracker}
              onPress={() => navigation.navigate('TrackerDetail', {trackerId: tracker.id})}
              onOpenForm={() => navigation.navigate('TrackerEntryForm', {trackerId: tracker.id})}
            />
          </View>
        ))}
        {nextPageSize > 0 && <ShowMoreButton count={nextPageSize} onPress={showNextPage} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
