import {useState} from 'react';
import {View} from 'react-native';
import {SIGN_IN_CODE_LENGTH} from '../../../functions/shared/limits.js';
import Input from '../../components/ui/Input.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {MAX_COMPACT_FONT_SCALE, radii, spacing} from '../../theme.js';

/** One box per digit. A single invisible input covers them, so that paste and autofill work. */
export default function CodeField({value, isInvalid, onChange}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.focusedBox,
              isInvalid && styles.invalidBox,
            ]}>
            <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        autoFocus
        caretHidden
        label={t('auth.code')}
        value={value}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChange(extractCode(text, value))}
      />
    </View>
  );
}

/** Keeps the digits of `text`. Digits typed or pasted after a complete `previousCode` start a new code. */
function extractCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isAppended =
    previousCode.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
  return (isAppended ? digits.replace(previousCode, '') : digits).slice(0, SIGN_IN_CODE_LENGTH);
}

const useStyles = createThemedStyles(colors => ({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focusedBox: {borderColor: colors.primary},
  invalidBox: {borderColor: colors.danger},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent},
}));
