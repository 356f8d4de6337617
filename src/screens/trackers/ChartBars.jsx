import Svg, {G, Line, Rect} from 'react-native-svg';
import {useColors} from '../../context/appearance.jsx';
import {VALUE_RANGES} from '../../domain/trackers.js';

export const CHART_HEIGHT = 140;

const VERTICAL_PADDING = 4;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_FRACTION = 0.72;
const PARTIAL_OPACITY = 0.38;
const RUNNING_TOTAL_OPACITY = 0.22;

/** Returns a function from a value to its y coordinate. The axis covers zero and all of `values`. */
function createYScale(values) {
  const min = Math.min(0, ...values);
  const span = Math.max(0, ...values) - min || 1;
  const plotHeight = CHART_HEIGHT - 2 * VERTICAL_PADDING;
  return value => VERTICAL_PADDING + plotHeight * (1 - (value - min) / span);
}

/** Draws one bar for each of `days`, which come from `listRecentDays`, and the target line. */
export default function ChartBars({tracker, days, selectedDate, hasRunningTotals, width}) {
  const colors = useColors();
  const color = colors[tracker.color];
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const getY = createYScale([
    tracker.target ?? 0,
    tracker.kind === 'scale' ? VALUE_RANGES.scale.max : 0,
    ...days.map(day => day.total ?? 0),
    ...(hasRunningTotals ? days.map(day => day.runningTotal ?? 0) : []),
  ]);

  function getBarShape(value) {
    const height = Math.max(Math.abs(getY(value) - getY(0)), MIN_BAR_HEIGHT);
    return {
      x: (columnWidth - barWidth) / 2,
      y: value < 0 ? getY(0) : getY(0) - height,
      width: barWidth,
      height,
      rx: Math.min(barWidth, height) / 2,
    };
  }

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {days.map(({date, total, runningTotal, status}, index) => (
        <G key={date} transform={`translate(${index * columnWidth} 0)`}>
          {date === selectedDate && (
            <Rect
              width={columnWidth}
              height={CHART_HEIGHT}
              rx={columnWidth / 2}
              fill={colors.switchTrack}
            />
          )}
          {hasRunningTotals && runningTotal !== null && (
            <Rect {...getBarShape(runningTotal)} fill={color} opacity={RUNNING_TOTAL_OPACITY} />
          )}
          {status !== 'empty' && (
            <Rect
              {...getBarShape(total)}
              fill={color}
              opacity={status === 'partial' ? PARTIAL_OPACITY : 1}
            />
          )}
          {(hasRunningTotals ? runningTotal : total) === null && (
            <Rect {...getBarShape(0)} fill={colors.switchTrack} />
          )}
        </G>
      ))}
      {Boolean(tracker.target) && (
        <Line
          x2={width}
          y1={getY(tracker.target)}
          y2={getY(tracker.target)}
          stroke={colors.textMuted}
          strokeDasharray="3 3"
        />
      )}
    </Svg>
  );
}
