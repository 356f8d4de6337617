import clamp from 'lodash/clamp.js';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {radii} from '../../theme.js';

/** `fraction` is from 0 to 1. */
export default function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'fill',
  style,
}) {
  const colors = useColors();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors[trackColor]}, style]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radii.pill},
});
