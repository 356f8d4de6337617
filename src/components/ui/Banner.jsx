import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {getTint, MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** The action wraps below a message that would be narrower than this at a font scale of 1. */
const MIN_MESSAGE_WIDTH = 150;

/** A tinted notice about the screen's state, with an optional action. */
export default function Banner({icon, color = 'private', message, actionLabel, onAction, style}) {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.banner, {backgroundColor: getTint(colors[color])}, style]}>
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.content}>
        <Text
          variant="caption"
          style={[styles.message, {flexBasis: MIN_MESSAGE_WIDTH * fontScale}]}>
          {message}
        </Text>
        {onAction && (
          <Touchable style={styles.action} onPress={onAction}>
            <Text variant="captionStrong" color="primary">
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
    paddingVertical: spacing.md,
  },
  message: {flexGrow: 1, flexShrink: 1},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
});
