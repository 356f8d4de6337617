import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {getTint, radii, spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

/** Light enough for a contrast of 4.5 on the screen's background as well as on a card. */
const TINT_OPACITY = 0.08;

/** A label in a colour token, on a tint of it. */
export default function Chip({label, icon, color = 'private', style}) {
  const colors = useColors();
  return (
    <View style={[styles.chip, {backgroundColor: getTint(colors[color], TINT_OPACITY)}, style]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1, fontSize: 12},
});
