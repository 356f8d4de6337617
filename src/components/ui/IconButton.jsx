import {StyleSheet} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, radii} from '../../theme.js';
import Badge from './Badge.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A round button. The default colours suit the header. */
export default function IconButton({
  icon,
  label,
  color = 'onHeader',
  background = 'headerControl',
  badgeCount,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={badgeCount ? t('common.withBadge', {label, count: badgeCount}) : label}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      <Icon icon={icon} color={color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {position: 'absolute', top: -3, right: -3},
});
