import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import BellIcon from 'react-native-heroicons/outline/esm/BellIcon.js';
import {useSelector} from 'react-redux';
import CardSegment from '../../components/ui/CardSegment.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectNotificationTarget} from '../../store/notifications.js';
import {radii, spacing} from '../../theme.js';
import {describeTarget, NOTIFICATION_ICONS} from './notificationPresentation.js';

function NotificationRow({notification, isUnread, isFirst, isLast}) {
  const {type, actorId, circleId, targetId, createdAt} = notification;
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatDateTime} = useDateFormatter();
  const {getName} = useMemberNames(circleId);
  const circle = useRecord('circles', circleId);
  const target = useSelector(state => selectNotificationTarget(state, notification));
  if (!target) {
    return null;
  }
  const {title, route} = describeTarget(type, target);

  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Touchable style={styles.row} onPress={() => navigation.push(route.name, route.params)}>
        <IconTile icon={NOTIFICATION_ICONS[type] ?? BellIcon} color={circle?.color} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">
            {t([`notifications.types.${type}`, 'notifications.types.unknown'], {
              name: getName(actorId),
            })}
          </Text>
          <Text variant="caption" color="textMuted">
            {[targetId && circle?.name, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isUnread && <View style={styles.unreadDot} />}
      </Touchable>
    </CardSegment>
  );
}

export default memo(NotificationRow);

const useStyles = createThemedStyles(colors => ({
  firstRow: {marginTop: spacing.md},
  lastRow: {marginBottom: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 14},
  text: {flex: 1, gap: 1},
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
