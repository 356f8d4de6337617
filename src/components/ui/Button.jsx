import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'fill', foreground: 'text'},
  danger: {background: 'danger', foreground: 'onPrimary'},
  dangerSecondary: {background: 'fill', foreground: 'danger'},
  plain: {background: 'transparent', foreground: 'primary'},
  dangerPlain: {background: 'transparent', foreground: 'danger'},
  accent: {background: 'accent', foreground: 'onAccent', isPill: true},
  header: {background: 'headerControl', foreground: 'onHeader', isPill: true},
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const {background, foreground, isPill} = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isPill && styles.pill,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10, gap: 6},
  pill: {borderRadius: radii.pill},
  label: {flexShrink: 1},
});
