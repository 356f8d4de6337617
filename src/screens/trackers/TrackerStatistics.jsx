import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {computeBestStreak, computeCompletionRate, computeStreak} from '../../domain/streak.js';
import {t} from '../../locales/i18n.js';
import {MAX_COMPACT_FONT_SCALE} from '../../theme.js';

function Statistic({value, label}) {
  const textProps = {align: 'center', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE};
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.statistic}>
      <Text variant="display" color="onHeader" {...textProps}>
        {value}
      </Text>
      <Text variant="caption" color="onHeaderMuted" {...textProps}>
        {label}
      </Text>
    </View>
  );
}

export default memo(function TrackerStatistics({history}) {
  return (
    <View style={styles.row}>
      <Statistic
        value={computeStreak(history)}
        label={t(`trackers.statistics.${history.tracker.period}`)}
      />
      <Statistic value={computeBestStreak(history)} label={t('trackers.statistics.best')} />
      <Statistic
        value={`${Math.round(computeCompletionRate(history) * 100)}%`}
        label={t('trackers.statistics.rate')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  statistic: {flex: 1},
});
