import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, G, Path, Pattern, Rect} from 'react-native-svg';
import {useColors} from '../context/appearance.jsx';

// Each drawing fits a 20 × 20 box.
const DRAWINGS = {
  arch: 'M3 19V9a7 7 0 0 1 14 0v10M7 19v-9a3 3 0 0 1 6 0v9z',
  heart: 'M10 17S2 12.5 2 7a4 4 0 0 1 8-1 4 4 0 0 1 8 1c0 5.5-8 10-8 10z',
  calendar: 'M3 5h14v12H3zM3 9h14M7 3v3M13 3v3M7 13h.1M10 13h.1M13 13h.1',
  moon: 'M17 12A7.5 7.5 0 1 1 8 3a6.4 6.4 0 0 0 9 9z',
  music: 'M7 15V5l9-2v10M7 15a2 2 0 1 1-4 0 2 2 0 0 1 4 0zM16 13a2 2 0 1 1-4 0 2 2 0 0 1 4 0z',
  camera: 'M2 6h4l1.5-2h5L14 6h4v10H2zM13 11a3 3 0 1 1-6 0 3 3 0 0 1 6 0z',
  sparkle: 'M10 2q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z',
  pin: 'M10 18s6-5 6-10A6 6 0 0 0 4 8c0 5 6 10 6 10zM12 8a2 2 0 1 1-4 0 2 2 0 0 1 4 0z',
  cup: 'M3 8h11v5a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4zM14 9h1.5a2 2 0 0 1 0 4H14M6 3v2M10 3v2',
  key: 'M17 7a4 4 0 1 1-8 0 4 4 0 0 1 8 0zM10 10l-7 7M5 15l2 2M7.5 12.5l2 2',
};
const COLUMN_COUNT = 5;
const CELL_WIDTH = 50;
const CELL_HEIGHT = 42;

function getTransform(index) {
  const rowIndex = Math.floor(index / COLUMN_COUNT);
  const x = (index % COLUMN_COUNT) * CELL_WIDTH + rowIndex * 24 + 3;
  return `translate(${x} ${rowIndex * CELL_HEIGHT + 10}) rotate(${index % 2 === 0 ? -12 : 12} 10 10)`;
}

/** Faint line drawings that fill a navy parent. */
function LinePattern() {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={COLUMN_COUNT * CELL_WIDTH}
            height={2 * CELL_HEIGHT}>
            <G
              fill="none"
              stroke={colors.onHeader}
              strokeWidth={1.2}
              strokeLinecap="round"
              strokeLinejoin="round">
              {Object.entries(DRAWINGS).map(([name, path], index) => (
                <Path key={name} d={path} transform={getTransform(index)} />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

export default memo(LinePattern);

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, opacity: 0.08, pointerEvents: 'none'},
});
