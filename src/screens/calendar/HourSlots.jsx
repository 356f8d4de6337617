import clamp from 'lodash/clamp.js';
import {useRef} from 'react';
import {Pressable, View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {HOUR_HEIGHT} from './TimeGrid.jsx';

/** Keeps the start of a scroll from highlighting a slot. */
const PRESS_DELAY_MS = 80;

/** One button for all hours of a day. `onPress` receives the touched hour as `HH:00`, or nothing from a screen reader. */
export default function HourSlots({label, onPress}) {
  const styles = useStyles();
  const hourRef = useRef(null);

  function handlePressIn({nativeEvent}) {
    hourRef.current = clamp(Math.floor(nativeEvent.locationY / HOUR_HEIGHT), 0, 23);
  }

  function handlePress() {
    const hour = hourRef.current;
    const time = Number.isInteger(hour) ? `${String(hour).padStart(2, '0')}:00` : undefined;
    onPress(time);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={styles.slots}
      onPressIn={handlePressIn}
      onPress={handlePress}>
      {({pressed}) =>
        pressed &&
        Number.isInteger(hourRef.current) && (
          <View style={[styles.pressedSlot, {top: hourRef.current * HOUR_HEIGHT}]} />
        )
      }
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  slots: {position: 'absolute', inset: 0},
  pressedSlot: {
    height: HOUR_HEIGHT,
    borderRadius: 6,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
}));
