import {View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii} from '../../theme.js';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** Switches a screen's view from inside the header. `options` is a list of `{value, label}`. */
export default function SegmentedControl({options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'onHeader'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.headerControl},
  target: {flex: 1, height: MIN_TOUCH_SIZE, padding: 3},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  selectedSegment: {backgroundColor: colors.onHeader},
}));
