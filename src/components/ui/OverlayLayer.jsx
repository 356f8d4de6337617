import {useEffect, useMemo, useState} from 'react';
import {Animated, KeyboardAvoidingView, Pressable} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useIsLocked} from '../../context/appLock.js';
import {OverlayContext} from '../../context/overlay.js';
import {useBackHandler} from '../../hooks/useBackHandler.js';
import {t} from '../../locales/i18n.js';

const TRANSITION_MS = 180;

/** One overlay with its backdrop. It animates in, and calls `onExited` after it has animated out. */
export default function OverlayLayer({
  isOpen,
  isTopmost,
  isMotionReduced,
  onClose,
  onExited,
  children,
}) {
  const styles = useStyles();
  const isLocked = useIsLocked();
  const [progress] = useState(() => new Animated.Value(0));
  const contextValue = useMemo(() => ({close: onClose, progress}), [onClose, progress]);

  useEffect(() => {
    const transition = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: isMotionReduced ? 0 : TRANSITION_MS,
      useNativeDriver: true,
    });
    transition.start(() => isOpen || onExited());
    return () => transition.stop();
  }, [isMotionReduced, isOpen, onExited, progress]);

  useBackHandler(isTopmost && !isLocked ? onClose : undefined);

  return (
    <Animated.View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={() => onClose()}
      style={[styles.fill, !isOpen && styles.exiting, {opacity: progress}]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        style={[styles.fill, styles.backdrop]}
        onPress={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.content, !isOpen && styles.exiting]}>
        <OverlayContext value={contextValue}>{children}</OverlayContext>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {position: 'absolute', inset: 0},
  backdrop: {backgroundColor: colors.backdrop},
  content: {flex: 1, pointerEvents: 'box-none'},
  exiting: {pointerEvents: 'none'},
}));
