import {useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {radii, spacing} from '../../theme.js';
import Icon from '../ui/Icon.jsx';
import Text from '../ui/Text.jsx';
import FieldError, {useFieldErrorMessage} from './FieldError.jsx';
import FieldInput from './FieldInput.jsx';

/** A labelled, framed input for the Formik field `name`, with its error below. */
export default function TextField({name, label, icon, ...inputProps}) {
  const styles = useStyles();
  const hasError = Boolean(useFieldErrorMessage(name));
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}>
        {icon && <Icon icon={icon} size={20} />}
        <FieldInput
          name={name}
          label={label}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <FieldError name={name} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: spacing.sm},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focusedFrame: {borderColor: colors.primary},
  invalidFrame: {borderColor: colors.danger},
  input: {flex: 1, minHeight: 50},
  multilineInput: {
    minHeight: 88,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
