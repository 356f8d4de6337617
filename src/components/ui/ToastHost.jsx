import {useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import ExclamationCircleSolidIcon from 'react-native-heroicons/solid/esm/ExclamationCircleIcon.js';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useFooterHeight} from '../../context/footerHeight.jsx';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// Clears the tab bar.
const MIN_BOTTOM_OFFSET = 84;

function ToastContent({type, text1, isVisible, props: {actionLabel, onAction, toastId}, onLayout}) {
  const styles = useStyles();
  useAnnouncement(isVisible && text1, toastId);
  // The library leaves a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.toast} onLayout={onLayout}>
      {type === 'error' && <Icon icon={ExclamationCircleSolidIcon} color="accent" />}
      <Text color="onHeader" style={styles.message}>
        {text1}
      </Text>
      {onAction && (
        <Touchable style={styles.action} onPress={onAction}>
          <Text variant="bodyStrong" color="accent">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/**
 * Shows toasts above the keyboard and the screen's footer, or with `isAtTop` below the status bar. A toast sits on the
 * lower edge of a resized area, because the library cannot move a visible toast and avoids the keyboard only on iOS.
 */
export default function ToastHost({isAtTop}) {
  const styles = useStyles();
  const [footerHeight] = useFooterHeight();
  const [toastHeight, setToastHeight] = useState(0);
  const topAreaStyle = {height: useSafeAreaInsets().top + spacing.sm + toastHeight};
  const bottomAreaStyle = {
    flex: 1,
    marginBottom: Math.max(useBottomInset() + MIN_BOTTOM_OFFSET, footerHeight + spacing.sm),
  };
  const renderToast = toastProps => (
    <ToastContent
      {...toastProps}
      onLayout={({nativeEvent}) => setToastHeight(nativeEvent.layout.height)}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" testID="toast-layer" style={styles.layer}>
      <View testID="toast-area" style={[styles.area, isAtTop ? topAreaStyle : bottomAreaStyle]}>
        <Toast
          config={{success: renderToast, error: renderToast}}
          position="bottom"
          bottomOffset={0}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  area: {pointerEvents: 'box-none'},
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.headerControl,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: {flex: 1, paddingVertical: 13},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
