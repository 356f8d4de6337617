import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import CircleIcon from '../../components/CircleIcon.jsx';
import AvatarStack from '../../components/ui/AvatarStack.jsx';
import Card from '../../components/ui/Card.jsx';
import Text from '../../components/ui/Text.jsx';
import {selectMembers} from '../../store/circles.js';
import {spacing} from '../../theme.js';
import CirclePlanChip from './CirclePlanChip.jsx';
import {useMemberSummary} from './useMemberSummary.js';

export default function CircleCard({circle}) {
  const navigation = useNavigation();
  const members = useSelector(state => selectMembers(state, circle.id));
  const memberSummary = useMemberSummary(circle.id);

  return (
    <Card onPress={() => navigation.navigate('CircleDetail', {circleId: circle.id})}>
      <View style={styles.row}>
        <CircleIcon circle={circle} />
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={2}>
            {circle.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {memberSummary}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <CirclePlanChip circle={circle} />
        <AvatarStack members={members} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  titles: {flex: 1, gap: 2},
});
