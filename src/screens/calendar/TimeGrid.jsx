import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import {useRef} from 'react';
import {ScrollView, View} from 'react-native';
import Card from '../../components/ui/Card.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {getMinuteOfDay} from '../../domain/calendarLayout.js';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import {TODAY_BUTTON_CLEARANCE} from './TodayButton.jsx';

export const GUTTER_WIDTH = 44;
export const HOUR_HEIGHT = 48;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;

const HOURS = range(24);
const DEFAULT_FIRST_HOUR = 8;
const HOURS_BEFORE_NOW = 4;

function HourLines() {
  const styles = useStyles();
  const {formatHour} = useDateFormatter();
  return (
    <View aria-hidden>
      {HOURS.map(hour => (
        <View key={hour} style={styles.hour}>
          <Text
            variant="label"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.hourLabel}>
            {formatHour(hour)}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
    </View>
  );
}

/** A card with a fixed `header` above 24 scrolling hours. `children` are laid out as columns over the hours. */
export default function TimeGrid({header, includesToday, children}) {
  const styles = useStyles();
  const {timeZone, today} = useRegion();
  const paddingBottom = useBottomInset() + TODAY_BUTTON_CLEARANCE;
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialHour() {
    if (hasScrolledRef.current) {
      return;
    }
    hasScrolledRef.current = true;
    const currentHour = Math.floor(getMinuteOfDay(Date.now(), today, timeZone) / 60);
    const hour = includesToday
      ? clamp(DEFAULT_FIRST_HOUR, currentHour - HOURS_BEFORE_NOW, currentHour)
      : DEFAULT_FIRST_HOUR;
    scrollRef.current.scrollTo({y: hour * HOUR_HEIGHT, animated: false});
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>{header}</View>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, {paddingBottom}]}
        onContentSizeChange={scrollToInitialHour}>
        <View>
          <HourLines />
          <View style={styles.columns}>{children}</View>
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flex: 1,
    gap: 0,
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  header: {
    paddingRight: spacing.xs,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: {paddingTop: spacing.md, paddingRight: spacing.xs},
  hour: {height: HOUR_HEIGHT, flexDirection: 'row', alignItems: 'flex-start'},
  hourLabel: {width: GUTTER_WIDTH, top: -7, fontWeight: '400'},
  hourLine: {flex: 1, height: 1, backgroundColor: colors.border},
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER_WIDTH,
    right: 0,
    flexDirection: 'row',
  },
}));
