import {View} from 'react-native';
import {getUserColor} from '../../components/ui/Avatar.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles, useColors} from '../../context/appearance.jsx';
import {useRegion} from '../../context/clock.jsx';
import {getMinuteOfDay} from '../../domain/calendarLayout.js';
import {t} from '../../locales/i18n.js';
import {getTint, MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import {MINUTE_HEIGHT} from '../calendar/TimeGrid.jsx';
import HatchPattern from './HatchPattern.jsx';

const MIN_BLOCK_HEIGHT = 4;
const MIN_LABELED_HEIGHT = 24;

/** One member's busy and unknown times on `date`. A screen reader gets them from `MemberColumnHeader`. */
export default function MemberColumn({schedule, date, isNarrow}) {
  const styles = useStyles();
  const colors = useColors();
  const {timeZone} = useRegion();
  const color = getUserColor(schedule.userId);
  const blockColors = {backgroundColor: getTint(colors[color]), borderTopColor: colors[color]};

  function getFrame({start, end}) {
    const [top, bottom] = [start, end].map(
      instant => getMinuteOfDay(instant, date, timeZone) * MINUTE_HEIGHT,
    );
    return {top, height: Math.max(bottom - top, MIN_BLOCK_HEIGHT)};
  }

  return (
    <View aria-hidden style={styles.column}>
      {schedule.unknownIntervals.map(interval => (
        <View key={interval.start} style={[styles.unknown, getFrame(interval)]}>
          <HatchPattern />
        </View>
      ))}
      {schedule.busyIntervals.map(interval => {
        const frame = getFrame(interval);
        return (
          <View key={interval.start} style={[styles.frame, frame]}>
            <View style={[styles.block, blockColors]}>
              {!isNarrow && frame.height >= MIN_LABELED_HEIGHT && (
                <Text
                  variant="label"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                  {t('availability.busy')}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border, pointerEvents: 'none'},
  unknown: {position: 'absolute', left: 0, right: 0},
  frame: {
    position: 'absolute',
    left: 2,
    right: 2,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  block: {flex: 1, paddingTop: 2, paddingHorizontal: spacing.xs, borderTopWidth: 3},
}));
