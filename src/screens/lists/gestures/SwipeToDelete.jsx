import {useState} from 'react';
import {Animated, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import Icon from '../../../components/ui/Icon.jsx';
import {createThemedStyles} from '../../../context/appearance.jsx';
import {spacing} from '../../../theme.js';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;
const RETURN_MS = 160;

/** Calls `onDelete` when `children` are swiped far enough to the left and released. */
export default function SwipeToDelete({isEnabled, onDelete, style, children}) {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsSwiping(true),
    onUpdate: ({translationX}) => offset.setValue(Math.min(0, translationX)),
    onDeactivate({translationX, canceled}) {
      if (!canceled && translationX < -DELETE_DISTANCE) {
        onDelete();
      } else {
        Animated.timing(offset, {toValue: 0, duration: RETURN_MS, useNativeDriver: true}).start(
          ({finished}) => setIsSwiping(!finished),
        );
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.container, style]}>
        {isSwiping && (
          <View style={styles.action}>
            <Icon icon={TrashIcon} color="onPrimary" />
          </View>
        )}
        <Animated.View style={[styles.content, {transform: [{translateX: offset}]}]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {overflow: 'hidden'},
  action: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.danger,
  },
  content: {backgroundColor: colors.card},
}));
