import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme.js';

export default function ChipRow({style, ...viewProps}) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
});
