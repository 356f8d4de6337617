import {StyleSheet, View} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/esm/ChevronRightIcon.js';
import {spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/**
 * One line of a `RowGroup` or a sheet. It starts with `icon` or the element `leading`, and ends with the text `value`
 * and the element `trailing`. A pressable row without `trailing` shows a chevron.
 */
export default function Row({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  color = 'text',
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = Boolean(containerProps.onPress) && trailing === undefined;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon icon={ChevronRightIcon} size={18} color="textMuted" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, minWidth: '32%', paddingVertical: 10},
  value: {flexShrink: 1, maxWidth: '50%', paddingVertical: 10},
});
