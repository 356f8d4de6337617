import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import CardSegment from '../../components/ui/CardSegment.jsx';
import DateBlock from '../../components/ui/DateBlock.jsx';
import Row from '../../components/ui/Row.jsx';
import {useRegion} from '../../context/clock.jsx';
import {addDecimals} from '../../domain/decimals.js';
import {hasUnit} from '../../domain/trackers.js';
import {isTargetMet} from '../../domain/trackerTotals.js';
import {t} from '../../locales/i18n.js';
import {selectDayEntries} from '../../store/trackers.js';
import {spacing} from '../../theme.js';
import {formatProgress, formatValue} from './trackerPhrases.js';
import {useNumberFormatter} from './useNumberFormatter.js';

/** One day's total and notes. */
export default function LoggedDayRow({tracker, date, total, isFirst, isLast, onPress}) {
  const {today} = useRegion();
  const {formatNumber} = useNumberFormatter();
  const entries = useSelector(state => selectDayEntries(state, tracker.id, date));

  const isBelowTarget =
    hasUnit(tracker.kind) && tracker.period === 'day' && !isTargetMet(tracker, total);
  const title = (isBelowTarget ? formatProgress : formatValue)(tracker, total, formatNumber);
  const details = [
    isBelowTarget &&
      date === today &&
      t('trackers.remaining', {amount: formatNumber(addDecimals(tracker.target, -total))}),
    entries.length > 1 && t('trackers.entries.count', {count: entries.length}),
    ...entries.map(entry => entry.note),
  ].filter(Boolean);

  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Row
        leading={<DateBlock date={date} />}
        title={title}
        subtitle={details.join(' · ')}
        onPress={onPress}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  firstRow: {marginTop: spacing.md, paddingTop: 2},
  lastRow: {marginBottom: spacing.md, paddingBottom: 2},
});
