import {StyleSheet} from 'react-native';
import {spacing} from '../../theme.js';
import Card from '../ui/Card.jsx';
import Text from '../ui/Text.jsx';
import FieldError from './FieldError.jsx';
import FieldInput from './FieldInput.jsx';

/** The large first field of a form. */
export default function TitleField({name = 'title', label, ...inputProps}) {
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <FieldInput name={name} label={label} variant="title" returnKeyType="done" {...inputProps} />
      <FieldError name={name} style={styles.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: 14, paddingBottom: spacing.xs},
  error: {paddingBottom: spacing.sm},
});
