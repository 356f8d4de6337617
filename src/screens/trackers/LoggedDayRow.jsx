import {View} from 'react-native';
import {useSelector} from 'react-redux';
import DateBlock from '../../components/ui/DateBlock.jsx';
import Divider from '../../components/ui/Divider.jsx';
import Row from '../../components/ui/Row.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useRegion} from '../../context/clock.jsx';
import {addDecimals} from '../../domain/decimals.js';
import {hasUnit} from '../../domain/trackers.js';
import {isTargetMet} from '../../domain/trackerTotals.js';
import {t} from '../../locales/i18n.js';
import {selectDayEntries} from '../../store/trackers.js';
import {radii, spacing} from '../../theme.js';
import {formatProgress, formatValue} from './trackerPhrases.js';
import {useNumberFormatter} from './useNumberFormatter.js';

/** One day's total and notes. The rows are virtualised, so each draws its own part of the card. */
export default function LoggedDayRow({tracker, date, total, isFirst, isLast, onPress}) {
  const styles = useStyles();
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
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      <Row
        leading={<DateBlock date={date} />}
        title={title}
        subtitle={details.join(' · ')}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {paddingHorizontal: spacing.lg, backgroundColor: colors.card},
  firstRow: {
    marginTop: spacing.md,
    paddingTop: 2,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    paddingBottom: 2,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
