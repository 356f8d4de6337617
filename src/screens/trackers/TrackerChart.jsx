import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Card from '../../components/ui/Card.jsx';
import Divider from '../../components/ui/Divider.jsx';
import Text from '../../components/ui/Text.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {CHART_DAY_COUNT} from '../../domain/trackers.js';
import {listRecentDays} from '../../domain/trackerTotals.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import ChartBars, {CHART_HEIGHT} from './ChartBars.jsx';
import ChartDayStepper from './ChartDayStepper.jsx';
import {formatValue} from './trackerPhrases.js';
import {useNumberFormatter} from './useNumberFormatter.js';

/** The 30-day chart. Pressing a day selects it, and pressing it again calls `onSelectDate` with null. */
export default function TrackerChart({history, selectedDate, onSelectDate, onOpenDay}) {
  const {tracker} = history;
  const {formatRelativeDate} = useDateFormatter();
  const {formatNumber} = useNumberFormatter();
  const [width, setWidth] = useState(0);
  const days = listRecentDays(history, CHART_DAY_COUNT);
  const axisDays = [days[0], days[CHART_DAY_COUNT / 2], days.at(-1)];
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  // An archived tracker's entries can be corrected, but it takes no new ones.
  const canOpenDay = !tracker.archived || days[selectedIndex]?.status !== 'empty';
  const hasTarget = Boolean(tracker.target);
  const hasRunningTotals = hasTarget && tracker.period === 'week';

  return (
    <Card>
      <View style={styles.line}>
        <Text role="heading" variant="heading">
          {t('trackers.chart.title')}
        </Text>
        {hasTarget && (
          <Text variant="captionStrong" color="textMuted">
            {t(`trackers.chart.target.${tracker.period}`, {target: formatNumber(tracker.target)})}
          </Text>
        )}
      </View>
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <ChartBars
          tracker={tracker}
          days={days}
          selectedDate={selectedDate}
          hasRunningTotals={hasRunningTotals}
          width={width}
        />
        {days.every(day => day.status === 'empty') && (
          <Text variant="caption" color="textMuted" style={styles.emptyText}>
            {t('trackers.chart.empty')}
          </Text>
        )}
        <View style={styles.columns}>
          {days.map(({date, total}) => (
            <Pressable
              key={date}
              role="button"
              aria-label={`${formatRelativeDate(date, 'long')}: ${formatValue(tracker, total, formatNumber)}`}
              style={styles.column}
              onPress={() => onSelectDate(date === selectedDate ? null : date)}
            />
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.line}>
        {axisDays.map(({date}) => (
          <Text key={date} variant="caption" color="textMuted">
            {formatRelativeDate(date, 'dayMonth')}
          </Text>
        ))}
      </View>
      {hasRunningTotals && (
        <Text variant="caption" color="textMuted">
          {t('trackers.chart.weeklyHint')}
        </Text>
      )}
      {selectedIndex >= 0 && (
        <>
          <Divider />
          <ChartDayStepper
            title={formatValue(tracker, days[selectedIndex].total, formatNumber)}
            subtitle={formatRelativeDate(selectedDate)}
            previousDate={days[selectedIndex - 1]?.date}
            nextDate={days[selectedIndex + 1]?.date}
            onSelectDate={onSelectDate}
            onPress={canOpenDay ? () => onOpenDay(selectedDate) : undefined}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plot: {height: CHART_HEIGHT, marginBottom: -spacing.xs},
  emptyText: {position: 'absolute', top: '40%', width: '100%', textAlign: 'center'},
  columns: {position: 'absolute', inset: 0, flexDirection: 'row'},
  column: {flex: 1},
});
