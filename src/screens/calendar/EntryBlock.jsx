import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {useColors} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing, typography} from '../../theme.js';
import EntryButton from './EntryButton.jsx';
import {getColumnStyle, getSurfaceStyle} from './entryStyles.js';
import EntryTitle from './EntryTitle.jsx';
import OwnerInitial from './OwnerInitial.jsx';
import {MINUTE_HEIGHT} from './TimeGrid.jsx';

const VERTICAL_INSET = 7;

/** Returns the style that positions a block in its day's column. */
export function getBlockFrame({startMinute, endMinute, laneIndex, laneCount}) {
  return {
    ...getColumnStyle({index: laneIndex, columnCount: laneCount}),
    top: startMinute * MINUTE_HEIGHT,
    height: (endMinute - startMinute) * MINUTE_HEIGHT,
  };
}

function WideContent({entry, lineCount}) {
  const {formatTimeRange} = useDateFormatter();
  const details = [formatTimeRange(entry), entry.requestId && t('calendar.tentative'), entry.place];
  const textProps = {color: entry.color, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE};
  return (
    <View style={styles.wideContent}>
      <View style={styles.titleRow}>
        {Boolean(entry.ownerName) && <OwnerInitial entry={entry} size={15} />}
        <Text variant="captionStrong" numberOfLines={1} style={styles.title} {...textProps}>
          {entry.title}
        </Text>
      </View>
      {lineCount > 1 && (
        <Text variant="caption" numberOfLines={lineCount - 1} {...textProps}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      )}
    </View>
  );
}

/** A timed entry in the time grid. It shows as many lines as fit in the uncovered part of `block`. */
export default function EntryBlock({block, isWide}) {
  const colors = useColors();
  const {entry, startMinute, endMinute, textEndMinute = endMinute} = block;
  const frame = getBlockFrame(block);
  const textHeight = (textEndMinute - startMinute) * MINUTE_HEIGHT - VERTICAL_INSET;
  const {lineHeight} = typography[isWide ? 'caption' : 'label'];
  const lineCount = Math.max(1, Math.floor(textHeight / lineHeight));
  const slop = Math.max(0, (MIN_TOUCH_SIZE - frame.height) / 2);
  return (
    <EntryButton
      entry={entry}
      hitSlop={{top: slop, bottom: slop}}
      style={[styles.frame, frame, {backgroundColor: colors.card}]}
      surfaceStyle={[styles.block, getSurfaceStyle(entry, colors)]}>
      {!entry.requestId && <View style={[styles.edge, {backgroundColor: colors[entry.color]}]} />}
      {isWide ? (
        <WideContent entry={entry} lineCount={lineCount} />
      ) : (
        <EntryTitle entry={entry} lineCount={lineCount} />
      )}
    </EntryButton>
  );
}

const styles = StyleSheet.create({
  frame: {padding: 1, borderRadius: 7},
  block: {flex: 1, paddingTop: spacing.xs, borderRadius: 6, overflow: 'hidden'},
  edge: {position: 'absolute', top: 0, left: 0, right: 0, height: 3},
  wideContent: {paddingHorizontal: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  title: {flexShrink: 1},
});
