import {useContext} from 'react';
import {Animated, ScrollView, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/esm/XMarkIcon.js';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../context/appearance.jsx';
import {OverlayContext} from '../../context/overlay.js';
import {useBottomInset, useIsKeyboardVisible} from '../../hooks/useBottomInset.js';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';
import IconButton from './IconButton.jsx';
import Text from './Text.jsx';

/** The gap above the tallest sheet, where a toast appears. With the keyboard open, the content needs that space. */
const TOAST_CLEARANCE = 64;

/** A bottom sheet, for the content of `showOverlay`. `children` scroll, and `footer` stays in view. */
export default function Sheet({title, subtitle, footer, children}) {
  const styles = useStyles();
  const {close, progress} = useContext(OverlayContext);
  const paddingTop =
    useSafeAreaInsets().top + (useIsKeyboardVisible() ? spacing.sm : TOAST_CLEARANCE);
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [120, 0]});

  return (
    <View style={[styles.container, {paddingTop}]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, {paddingBottom, transform: [{translateY}]}]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon={XMarkIcon}
            label={t('common.close')}
            color="text"
            background="fill"
            onPress={() => close()}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {footer && <View style={styles.body}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.lg,
  },
  titles: {flex: 1},
  body: {gap: spacing.md, paddingHorizontal: 20},
}));
