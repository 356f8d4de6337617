import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useRegion} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {selectHomeTrackers} from '../../store/trackers.js';
import {spacing} from '../../theme.js';
import TrackerLogRow from './TrackerLogRow.jsx';

export default function TodayTrackersSection() {
  const navigation = useNavigation();
  const {today} = useRegion();
  const trackers = useSelector(state => selectHomeTrackers(state, today));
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
        {trackers.map(tracker => (
          <View key={tracker.id} style={styles.row}>
            <TrackerLogRow
              tracker={tracker}
              onPress={() => navigation.navigate('TrackerDetail', {trackerId: tracker.id})}
              onOpenForm={() => navigation.navigate('TrackerEntryForm', {trackerId: tracker.id})}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
