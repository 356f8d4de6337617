import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import UnsentStatus from '../../components/UnsentStatus.jsx';
import Avatar from '../../components/ui/Avatar.jsx';
import Text from '../../components/ui/Text.jsx';
import {useColors} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {selectRecordsWhere} from '../../store/records.js';
import {selectUserId} from '../../store/users.js';
import {getTint, spacing, typography} from '../../theme.js';
import Bubble from './Bubble.jsx';

const AVATAR_SIZE = 28;

/** A bubble. The first of a group names its sender, and the last has the avatar and the time. */
function MessageRow({message, isFirstInGroup, isLastInGroup, isHighlighted, onShowMenu}) {
  const colors = useColors();
  const {circleId, senderId} = message;
  const {formatTime} = useDateFormatter();
  const {getName, getLabel} = useMemberNames(circleId);
  const isOwn = useSelector(selectUserId) === senderId;
  const isGroupChat = useSelector(
    state => selectRecordsWhere(state, 'memberships', 'circleId', circleId).length > 2,
  );

  return (
    <View
      style={[
        styles.row,
        isOwn ? styles.ownRow : styles.incomingRow,
        isFirstInGroup && styles.firstRow,
      ]}>
      {isHighlighted && (
        <View style={[styles.highlight, {backgroundColor: getTint(colors.accent)}]} />
      )}
      <View style={styles.bubble}>
        <Bubble
          message={message}
          isOwn={isOwn}
          senderLabel={getLabel(senderId)}
          showsSender={isGroupChat && isFirstInGroup && !isOwn}
          isFirstInGroup={isFirstInGroup}
          onShowMenu={() => onShowMenu(message)}
        />
        {isLastInGroup && !isOwn && (
          <View style={styles.avatar}>
            <Avatar userId={senderId} name={getName(senderId)} size={AVATAR_SIZE} />
          </View>
        )}
      </View>
      {isLastInGroup && <UnsentStatus record={message} />}
      {isLastInGroup && !message.isUnsent && (
        <Text aria-hidden variant="caption" color="textMuted" style={styles.time}>
          {formatTime(message.sentAt)}
        </Text>
      )}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: {gap: 3, paddingTop: 3},
  firstRow: {paddingTop: spacing.sm},
  ownRow: {alignItems: 'flex-end', paddingLeft: 56},
  incomingRow: {
    alignItems: 'flex-start',
    paddingLeft: AVATAR_SIZE + spacing.sm,
    paddingRight: spacing.xl,
  },
  highlight: {position: 'absolute', top: 0, bottom: -3, left: -spacing.lg, right: -spacing.lg},
  bubble: {maxWidth: '100%'},
  avatar: {position: 'absolute', bottom: 0, left: -AVATAR_SIZE - spacing.sm},
  time: {paddingHorizontal: spacing.xs, fontSize: typography.label.fontSize},
});
