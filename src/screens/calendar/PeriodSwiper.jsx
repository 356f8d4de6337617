import {useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useReducedMotion} from '../../hooks/useReducedMotion.js';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 70;
/** A release counts as if the finger had kept its speed for this long. */
const PROJECTION_SECONDS = 0.15;
const TRANSITION_MS = 200;

/** Lets `children` follow a horizontal drag, and calls `onSwipe` with 1 for the next period or -1 for the previous. */
export default function PeriodSwiper({onSwipe, children}) {
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({translationX}) => translateX.setValue(translationX),
    onDeactivate({canceled, translationX, velocityX}) {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) > COMMIT_DISTANCE) {
        const periodCount = distance < 0 ? 1 : -1;
        translateX.setValue((periodCount * width) / 2);
        onSwipe(periodCount);
      }
      Animated.timing(translateX, {
        toValue: 0,
        duration: isMotionReduced ? 0 : TRANSITION_MS,
        useNativeDriver: true,
      }).start();
    },
  });
  const opacity = translateX.interpolate({inputRange: [-width, 0, width], outputRange: [0, 1, 0]});

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.viewport}>
        <Animated.View style={[styles.page, {opacity, transform: [{translateX}]}]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  page: {flex: 1},
});
