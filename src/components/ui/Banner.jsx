import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {getTint, MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** A tinted notice about the screen's state, with an optional action. */
export default function Banner({icon, color = 'private', message, actionLabel, onAction, style}) {
  const colors = useColors();
  return (
    <View style={[styles.banner, {backgroundColor: getTint(colors[color])}, style]}>
      <Icon icon={icon} size={20} color={color} />
      <Text variant="caption" style={styles.message}>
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
  message: {flex: 1, paddingVertical: spacing.md},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
