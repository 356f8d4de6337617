import {StyleSheet, TextInput} from 'react-native';
import {useAppearance, useColors} from '../../context/appearance.jsx';
import {MIN_TOUCH_SIZE, typography} from '../../theme.js';

/** A themed text input without a frame. `variant` is a key of `typography`. */
export default function Input({label, variant = 'body', style, ...inputProps}) {
  const colors = useColors();
  const {colorScheme} = useAppearance();
  // On iOS a line height shifts the text of a single-line input off centre.
  const {lineHeight, ...font} = typography[variant];
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      style={[
        styles.input,
        font,
        inputProps.multiline && {lineHeight},
        {color: colors.text},
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: MIN_TOUCH_SIZE, minWidth: 0, paddingHorizontal: 0, paddingVertical: 0},
});
