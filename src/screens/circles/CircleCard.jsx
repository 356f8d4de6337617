import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import CircleIcon from '../../components/CircleIcon.jsx';
import AvatarStack from '../../components/ui/AvatarStack.jsx';
import Badge from '../../components/ui/Badge.jsx';
import Card from '../../components/ui/Card.jsx';
import Text from '../../components/ui/Text.jsx';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {selectMembers} from '../../store/circles.js';
import {selectUnreadCount} from '../../store/messages.js';
import {spacing} from '../../theme.js';
import CirclePlanChip from './CirclePlanChip.jsx';
import {useLastMessageSummary} from './useLastMessageSummary.js';
import {useMemberSummary} from './useMemberSummary.js';

export default function CircleCard({circle}) {
  const navigation = useNavigation();
  const isWindowNarrow = useIsWindowNarrow();
  const members = useSelector(state => selectMembers(state, circle.id));
  const memberSummary = useMemberSummary(circle.id);
  const lastMessageSummary = useLastMessageSummary(circle.id);
  const unreadCount = useSelector(state => selectUnreadCount(state, circle.id));

  function openCircle() {
    navigation.navigate('CircleDetail', {
      circleId: circle.id,
      screen: unreadCount > 0 ? 'CircleChat' : 'CirclePlans',
    });
  }

  return (
    <Card onPress={openCircle}>
      <View style={styles.row}>
        <CircleIcon circle={circle} />
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={2}>
            {circle.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {lastMessageSummary ?? memberSummary}
          </Text>
        </View>
        {unreadCount > 0 && (
          <View role="img" aria-label={t('chat.unreadCount', {count: unreadCount})}>
            <Badge count={unreadCount} />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <CirclePlanChip circle={circle} />
        {!isWindowNarrow && <AvatarStack members={members} />}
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
