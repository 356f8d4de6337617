import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme.js';

/** Stretches its buttons across one row, and wraps them where they do not fit. */
export default function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: spacing.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
});
