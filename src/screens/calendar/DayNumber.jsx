import {StyleSheet, View} from 'react-native';
import {getDayOfMonth} from '../../../functions/shared/dates.js';
import Text from '../../components/ui/Text.jsx';
import {useColors} from '../../context/appearance.jsx';
import {useRegion} from '../../context/clock.jsx';
import {MAX_COMPACT_FONT_SCALE, radii} from '../../theme.js';

function getColorTokens({isToday, isSelected, isMuted}) {
  if (isToday) {
    return {background: 'accent', foreground: 'onAccent'};
  }
  if (isSelected) {
    return {background: 'primary', foreground: 'onPrimary'};
  }
  return {background: 'card', foreground: isMuted ? 'textMuted' : 'text'};
}

/** The day of the month, on a disc if it is today or selected. */
export default function DayNumber({date, isSelected, isMuted}) {
  const colors = useColors();
  const {today} = useRegion();
  const {background, foreground} = getColorTokens({isToday: date === today, isSelected, isMuted});
  return (
    <View style={[styles.disc, {backgroundColor: colors[background]}]}>
      <Text
        variant={isMuted ? 'caption' : 'captionStrong'}
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
