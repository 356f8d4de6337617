import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {useColors} from '../../context/appearance.jsx';
import {layOutBars} from '../../domain/calendarLayout.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import EntryButton from './EntryButton.jsx';
import {getColumnStyle, getSurfaceStyle} from './entryStyles.js';
import EntryTitle from './EntryTitle.jsx';

const BAR_GAP = 2;

/**
 * Draws `entries` as bars across `dates`, with a count on each date whose bars do not all fit. With `onOverflowPress`
 * the bars and counts are buttons; without it they are a picture, and touches reach what is beneath.
 */
export default function EntryBars({entries, dates, maxLaneCount, laneHeight, onOverflowPress}) {
  const colors = useColors();
  const {bars, hiddenCounts, laneCount} = layOutBars(entries, dates, maxLaneCount);
  const isInteractive = Boolean(onOverflowPress);

  function getFrame(laneIndex, index, spanCount) {
    return [
      styles.frame,
      getColumnStyle({index, spanCount, columnCount: dates.length}),
      {top: laneIndex * laneHeight, height: laneHeight - BAR_GAP},
    ];
  }

  function renderBar({entry, laneIndex, firstIndex, lastIndex}) {
    const style = [
      styles.bar,
      getSurfaceStyle(entry, colors),
      entry.firstDate < dates[0] && styles.continuedFromEarlier,
      entry.lastDate > dates.at(-1) && styles.continuedLater,
    ];
    const title = <EntryTitle entry={entry} />;
    return (
      <View key={entry.key} style={getFrame(laneIndex, firstIndex, lastIndex - firstIndex + 1)}>
        {isInteractive ? (
          <EntryButton
            entry={entry}
            hitSlop={spacing.sm}
            style={styles.button}
            surfaceStyle={style}>
            {title}
          </EntryButton>
        ) : (
          <View style={style}>{title}</View>
        )}
      </View>
    );
  }

  function renderHiddenCount(count, index) {
    const text = (
      <Text variant="label" color="textMuted" align="center" allowFontScaling={false}>
        +{count}
      </Text>
    );
    return (
      <View key={dates[index]} style={getFrame(maxLaneCount - 1, index)}>
        {isInteractive ? (
          <Touchable
            aria-label={t('common.showMore', {count})}
            hitSlop={spacing.sm}
            style={styles.bar}
            onPress={() => onOverflowPress(dates[index])}>
            {text}
          </Touchable>
        ) : (
          text
        )}
      </View>
    );
  }

  return (
    <View
      aria-hidden={!isInteractive}
      style={[{height: laneCount * laneHeight}, !isInteractive && styles.inert]}>
      {bars.map(renderBar)}
      {hiddenCounts.map((count, index) => count > 0 && renderHiddenCount(count, index))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
  inert: {pointerEvents: 'none'},
  frame: {paddingHorizontal: BAR_GAP / 2},
  bar: {flex: 1, justifyContent: 'center', borderRadius: 5, overflow: 'hidden'},
  continuedFromEarlier: {borderTopLeftRadius: 0, borderBottomLeftRadius: 0},
  continuedLater: {borderTopRightRadius: 0, borderBottomRightRadius: 0},
});
