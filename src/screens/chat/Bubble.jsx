import {useNavigation} from '@react-navigation/native';
import LinkedText from '../../components/LinkedText.jsx';
import StoredImage from '../../components/media/StoredImage.jsx';
import {getUserColor} from '../../components/ui/Avatar.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';
import {getBubbleImageSize, IMAGE_WIDTH} from './imageSize.js';

const SENDER_SIDE_RADIUS = 6;

export default function Bubble({
  message,
  isOwn,
  senderLabel,
  showsSender,
  isFirstInGroup,
  onShowMenu,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatTime} = useDateFormatter();
  const hasImage = Boolean(message.mediaKey);
  const labelParts = [
    senderLabel,
    hasImage && t('chat.photo'),
    message.text,
    formatTime(message.sentAt),
  ];
  const openImage = () =>
    navigation.navigate('ImageViewer', {collection: 'messages', id: message.id});

  return (
    <Touchable
      role={hasImage ? 'button' : 'group'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{name: 'longpress', label: t('common.moreOptions')}]}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        (isFirstInGroup || hasImage) && styles.roundedTop,
        hasImage && styles.withImage,
      ]}
      hitSlop={spacing.xs}
      onAccessibilityAction={onShowMenu}
      onLongPress={onShowMenu}
      onPress={hasImage ? openImage : undefined}>
      {showsSender && (
        <Text
          variant="captionStrong"
          color={getUserColor(message.senderId)}
          numberOfLines={1}
          style={[styles.text, !hasImage && styles.senderAboveText]}>
          {senderLabel}
        </Text>
      )}
      {hasImage && (
        <StoredImage
          collection="messages"
          record={message}
          size="thumbnail"
          style={[styles.image, getBubbleImageSize(message)]}
        />
      )}
      {Boolean(message.text) && (
        <LinkedText
          text={message.text}
          color={isOwn ? 'onPrimary' : 'text'}
          linkColor={isOwn ? 'onPrimary' : 'blue'}
          style={styles.text}
          onLinkLongPress={onShowMenu}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {padding: spacing.xs, borderRadius: radii.card},
  own: {
    borderTopRightRadius: SENDER_SIDE_RADIUS,
    borderBottomRightRadius: SENDER_SIDE_RADIUS,
    backgroundColor: colors.primary,
  },
  incoming: {
    borderTopLeftRadius: SENDER_SIDE_RADIUS,
    borderBottomLeftRadius: SENDER_SIDE_RADIUS,
    backgroundColor: colors.card,
  },
  roundedTop: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  withImage: {
    width: IMAGE_WIDTH + 2 * spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  image: {borderRadius: radii.card - spacing.xs, overflow: 'hidden'},
  text: {paddingHorizontal: 10, paddingVertical: 5},
  senderAboveText: {marginBottom: -10},
}));
