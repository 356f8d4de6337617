import {createContext, useContext, useLayoutEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {createThemedStyles} from '../../../context/appearance.jsx';
import {radii} from '../../../theme.js';

const LONG_PRESS_MS = 350;
const SHIFT_MS = 140;

export const RowDragContext = createContext(null);

/** Returns how far the row at `index` moves to make room for the dragged row. */
function getShift({fromIndex, toIndex, rowHeight}, index) {
  if (index > fromIndex && index <= toIndex) {
    return -rowHeight;
  }
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}

/** The cell of a `ReorderableList`. It holds the gesture because only a cell can be raised above its siblings. */
export default function DraggableCell({item, index, style, onLayout, onFocusCapture, children}) {
  const styles = useStyles();
  const {drag, reorderableCount, rowHeights, startDrag, updateDrag, endDrag} =
    useContext(RowDragContext);
  const [offset] = useState(() => new Animated.Value(0));
  const isDragged = drag?.rowId === item.id;
  const shift = drag && getShift(drag, index);

  const gesture = usePanGesture({
    enabled: index < reorderableCount,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: () => startDrag(item.id, offset),
    onUpdate: event => updateDrag(item.id, event),
    onDeactivate: event => endDrag(item.id, event),
  });

  useLayoutEffect(() => {
    if (shift === null) {
      offset.setValue(0);
    } else if (!isDragged) {
      Animated.timing(offset, {toValue: shift, duration: SHIFT_MS, useNativeDriver: true}).start();
    }
  }, [isDragged, offset, shift]);

  function handleLayout(event) {
    rowHeights.set(item.id, event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <Animated.View
      style={[style, isDragged && styles.dragged, {transform: [{translateY: offset}]}]}
      onFocusCapture={onFocusCapture}
      onLayout={handleLayout}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={isDragged && styles.draggedContent}>
          {children}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dragged: {zIndex: 1, borderRadius: radii.card, boxShadow: `0 6px 20px -4px ${colors.backdrop}`},
  draggedContent: {borderRadius: radii.card, overflow: 'hidden'},
}));
