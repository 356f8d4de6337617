import {View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useRegion} from '../../context/clock.jsx';
import {cascadeBlocks} from '../../domain/calendarLayout.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import EntryBlock, {getBlockFrame} from './EntryBlock.jsx';

const MAX_INDENTED_DEPTH = 3;

function OverflowBlock({block, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.showMore', {count: block.hiddenCount})}
      hitSlop={spacing.sm}
      style={[styles.overflow, getBlockFrame(block)]}
      onPress={onPress}>
      <Text variant="label" align="center" allowFontScaling={false} style={styles.count}>
        +{block.hiddenCount}
      </Text>
    </Touchable>
  );
}

/** The timed `entries` of `date` in a week's column. An indent keeps the edge of a covered block visible. */
export default function CascadedBlocks({date, entries, onOverflowPress}) {
  const styles = useStyles();
  const {timeZone} = useRegion();
  return cascadeBlocks(entries, date, timeZone).map(block => (
    <View
      key={block.entry?.key ?? block.startMinute}
      style={[styles.layer, {left: Math.min(block.depth, MAX_INDENTED_DEPTH) * spacing.xs}]}>
      {block.entry ? (
        <EntryBlock block={block} />
      ) : (
        <OverflowBlock block={block} onPress={() => onOverflowPress(date)} />
      )}
    </View>
  ));
}

const useStyles = createThemedStyles(colors => ({
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
  overflow: {
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: 7,
    borderColor: colors.card,
    backgroundColor: colors.fill,
  },
  count: {fontSize: 10},
}));
