import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import LinePattern from '../../assets/LinePattern.jsx';
import Logo from '../../assets/Logo.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useBottomInset, useIsKeyboardVisible} from '../../hooks/useBottomInset.js';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';

/** The logo on navy, above a panel that holds `children`. The logo gives way to the keyboard. */
export default function BrandLayout({hasBackButton, children}) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen background="brand">
      <LinePattern />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={[styles.brand, {paddingTop: top}]}>
          {!isKeyboardVisible && <Logo size={84} />}
          <Text role="heading" variant="display" color="onHeader" style={styles.name}>
            {t('common.appName')}
          </Text>
          {!isKeyboardVisible && (
            <Text color="onHeaderMuted" align="center" style={styles.tagline}>
              {t('auth.tagline')}
            </Text>
          )}
          {hasBackButton && (
            <View style={[styles.backButton, {top}]}>
              <BackButton />
            </View>
          )}
        </View>
        <View style={[styles.panel, {paddingBottom}]}>
          {children}
          <Text variant="caption" color="textMuted" align="center" style={styles.promise}>
            {t('auth.promise')}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {flexGrow: 1},
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  name: {fontSize: 36, lineHeight: 44},
  tagline: {fontSize: 17, lineHeight: 24},
  backButton: {position: 'absolute', left: spacing.lg},
  panel: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  promise: {paddingTop: spacing.xs},
}));
