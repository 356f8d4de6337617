import {StyleSheet, View} from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/esm/ChevronLeftIcon.js';
import ChevronRightIcon from 'react-native-heroicons/outline/esm/ChevronRightIcon.js';
import IconButton from '../../components/ui/IconButton.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';

/** Shows the chart's selected day. A bar is narrower than a finger, so the arrows correct a near miss. */
export default function ChartDayStepper({
  title,
  subtitle,
  previousDate,
  nextDate,
  onSelectDate,
  onPress,
}) {
  const Summary = onPress ? Touchable : View;
  const getArrowProps = date => ({
    color: 'text',
    background: 'fill',
    disabled: !date,
    onPress: () => onSelectDate(date),
  });
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('trackers.chart.previousDay')}
        {...getArrowProps(previousDate)}
      />
      <Summary style={styles.summary} onPress={onPress}>
        <Text variant="bodyStrong" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {subtitle}
        </Text>
      </Summary>
      <IconButton
        icon={ChevronRightIcon}
        label={t('trackers.chart.nextDay')}
        {...getArrowProps(nextDate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  summary: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
