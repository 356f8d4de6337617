import Card from '../../components/ui/Card.jsx';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {getSpanDates} from '../../domain/timeSpans.js';
import {MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';

export default function SuggestionCard({span, isSelected, onPress}) {
  const styles = useStyles();
  const {timeZone, uses24HourClock} = useRegion();
  const {formatDate, formatRelativeDate, formatSpan, formatTime} = useDateFormatter();
  const {firstDate} = getSpanDates(span, timeZone);
  const isShortTitle = uses24HourClock && !span.allDay;
  const textProps = {
    color: isSelected ? 'onPrimary' : 'text',
    align: 'center',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  };
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={formatSpan(span)}
      style={[styles.card, isSelected && styles.selected]}
      onPress={onPress}>
      <Text variant="caption" {...textProps}>
        {span.allDay ? formatDate(firstDate, 'weekday') : formatRelativeDate(firstDate, 'short')}
      </Text>
      <Text variant={isShortTitle ? 'title' : 'heading'} {...textProps}>
        {span.allDay ? formatDate(firstDate, 'dayMonth') : formatTime(span.start)}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flex: 1,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  selected: {backgroundColor: colors.primary},
}));
