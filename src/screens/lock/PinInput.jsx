import {useState} from 'react';
import {View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {PIN_LENGTH} from '../../domain/appLock.js';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {t} from '../../locales/i18n.js';
import {radii, spacing, typography} from '../../theme.js';
import Keypad from './Keypad.jsx';

/** Dots, a message and the keypad. It calls `onComplete(pin)` after the last digit, and then starts again. */
export default function PinInput({hint, errorMessage, onComplete, ...keypadProps}) {
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const isComplete = digits.length === PIN_LENGTH;
  useAnnouncement(errorMessage);

  async function handleChange(nextDigits) {
    if (isComplete) {
      return;
    }
    setDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) {
      await onComplete(nextDigits);
      setDigits('');
    }
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('lock.enteredDigits', {count: digits.length, total: PIN_LENGTH})}
        style={styles.dots}>
        {Array.from({length: PIN_LENGTH}, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      <Text
        variant={errorMessage ? 'captionStrong' : 'caption'}
        color={errorMessage ? 'accent' : 'onHeaderMuted'}
        align="center"
        style={styles.message}>
        {errorMessage ?? hint}
      </Text>
      <Keypad
        {...keypadProps}
        onDigit={digit => handleChange(digits + digit)}
        onDelete={() => handleChange(digits.slice(0, -1))}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  dots: {flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.sm},
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.onHeaderMuted,
  },
  filledDot: {borderColor: colors.accent, backgroundColor: colors.accent},
  // Two lines are reserved, so that a message does not move the keys under the user's thumb.
  message: {maxWidth: 290, minHeight: 2 * typography.caption.lineHeight},
}));
