import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme.js';
import Icon from '../ui/Icon.jsx';
import FieldError from './FieldError.jsx';
import FieldInput from './FieldInput.jsx';

/** A `RowGroup` row that edits the Formik field `name`. `children` go below the input. */
export default function InputRow({name, icon, trailing, children, ...inputProps}) {
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.firstLine}>
          <Icon icon={icon} />
        </View>
        <FieldInput name={name} style={styles.input} {...inputProps} />
        {trailing && <View style={styles.firstLine}>{trailing}</View>}
      </View>
      <FieldError name={name} style={styles.error} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  firstLine: {height: 52, justifyContent: 'center'},
  input: {flex: 1, minHeight: 52, maxHeight: 180, paddingTop: 15, paddingBottom: 15},
  error: {paddingBottom: spacing.md},
});
