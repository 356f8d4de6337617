import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** One option of a `ChipRow`. Pass `background="fill"` on a card, and `role="checkbox"` for multiple choice. */
export default function ChoiceChip({
  label,
  icon,
  isSelected,
  color = 'primary',
  background = 'card',
  ...touchableProps
}) {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, {backgroundColor: colors[isSelected ? color : background]}]}>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
