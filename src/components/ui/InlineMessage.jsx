import {StyleSheet, View} from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** A short hint or status after an icon. */
export default function InlineMessage({icon, color = 'textMuted', style, children, ...textProps}) {
  return (
    <View style={[styles.message, style]}>
      <Icon icon={icon} size={17} color={color} />
      <Text variant="caption" color={color} style={styles.text} {...textProps}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {flexDirection: 'row', gap: 6},
  text: {flexShrink: 1},
});
