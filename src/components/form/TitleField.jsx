import {useFormikContext} from 'formik';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme.js';
import Card from '../ui/Card.jsx';
import Text from '../ui/Text.jsx';
import FieldError from './FieldError.jsx';
import FieldInput from './FieldInput.jsx';

/** The large first field of a form. Its text wraps, and a pasted line break becomes a space. */
export default function TitleField({name = 'title', label, ...inputProps}) {
  const {setFieldValue} = useFormikContext();
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <FieldInput
        multiline
        name={name}
        label={label}
        variant="title"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
        onChangeText={text => setFieldValue(name, text.replace(/[\r\n]+/g, ' '))}
        {...inputProps}
      />
      <FieldError name={name} style={styles.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: 14, paddingBottom: spacing.xs},
  input: {maxHeight: 160, paddingTop: spacing.sm, paddingBottom: spacing.sm},
  error: {paddingBottom: spacing.sm},
});
