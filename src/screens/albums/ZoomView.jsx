import {useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {NO_ZOOM, panZoom, scaleZoom} from '../../domain/zoom.js';
import {useReducedMotion} from '../../hooks/useReducedMotion.js';
import {t} from '../../locales/i18n.js';

const DOUBLE_TAP_SCALE = 2.5;
const TRANSITION_MS = 200;
const MAX_TAP_DISTANCE = 16;

/** Zooms `children` by pinch and double tap. `image` and `viewport` each have a `width` and a `height`. */
export default function ZoomView({
  image,
  viewport,
  label,
  isZoomed,
  onZoomedChange,
  onTap,
  children,
}) {
  const isMotionReduced = useReducedMotion();
  const zoomRef = useRef(NO_ZOOM);
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));
  const layout = {image, viewport};

  function setZoom(zoom) {
    zoomRef.current = zoom;
    Object.entries(values).forEach(([name, value]) => value.setValue(zoom[name]));
  }

  function toggleZoom({x: focalX, y: focalY}) {
    zoomRef.current = isZoomed
      ? NO_ZOOM
      : scaleZoom(NO_ZOOM, {scaleChange: DOUBLE_TAP_SCALE, focalX, focalY}, layout);
    const duration = isMotionReduced ? 0 : TRANSITION_MS;
    Object.entries(values).forEach(([name, value]) =>
      Animated.timing(value, {
        toValue: zoomRef.current[name],
        duration,
        useNativeDriver: true,
      }).start(),
    );
    onZoomedChange(!isZoomed);
  }

  const pinch = usePinchGesture({
    onUpdate: event => setZoom(scaleZoom(zoomRef.current, event, layout)),
    onDeactivate: () => onZoomedChange(zoomRef.current.scale > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: event => setZoom(panZoom(zoomRef.current, event, layout)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: toggleZoom,
  });
  const singleTap = useTapGesture({maxDistance: MAX_TAP_DISTANCE, onActivate: onTap});
  const gesture = useSimultaneousGestures(pinch, pan, useExclusiveGestures(doubleTap, singleTap));
  const transform = [{translateX: values.x}, {translateY: values.y}, {scale: values.scale}];

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={[styles.viewport, viewport]}
        accessibilityActions={[{name: 'activate', label: t('viewer.zoom')}]}
        onAccessibilityAction={() => toggleZoom({x: viewport.width / 2, y: viewport.height / 2})}>
        <Animated.View style={[styles.content, {transform}]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden'},
  content: {flex: 1, justifyContent: 'center'},
});
