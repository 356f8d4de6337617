import {useNavigation} from '@react-navigation/native';
import Card from '../../components/ui/Card.jsx';
import RecentDaysStrip from './RecentDaysStrip.jsx';
import TrackerLogRow from './TrackerLogRow.jsx';

export default function TrackerCard({tracker}) {
  const navigation = useNavigation();
  const params = {trackerId: tracker.id};
  return (
    <Card>
      <TrackerLogRow
        tracker={tracker}
        onPress={() => navigation.navigate('TrackerDetail', params)}
        onOpenForm={() => navigation.navigate('TrackerEntryForm', params)}
      />
      {tracker.kind !== 'scale' && <RecentDaysStrip tracker={tracker} />}
    </Card>
  );
}
