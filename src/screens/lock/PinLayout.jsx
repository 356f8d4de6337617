import {useEffect} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/esm/XMarkIcon.js';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import LinePattern from '../../assets/LinePattern.jsx';
import Logo from '../../assets/Logo.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import {useIsWindowShort} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing} from '../../theme.js';

/** The navy page of the PIN screens. It shows a close button if `onCancel` is given. */
export default function PinLayout({title, onCancel, children}) {
  const insets = useSafeAreaInsets();
  const isShort = useIsWindowShort();

  useEffect(() => {
    // A field behind the lock can have the focus, or take it later.
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);

  return (
    <Screen background="header">
      <LinePattern />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          {paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom},
        ]}>
        {!isShort && <Logo size={56} />}
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        {children}
      </ScrollView>
      {onCancel && (
        <IconButton
          icon={XMarkIcon}
          label={t('common.cancel')}
          style={[styles.cancelButton, {top: insets.top + spacing.sm}]}
          onPress={() => onCancel()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: {paddingHorizontal: MIN_TOUCH_SIZE},
  cancelButton: {position: 'absolute', left: spacing.lg},
});
