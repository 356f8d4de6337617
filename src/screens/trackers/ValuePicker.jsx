import {StyleSheet, View} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {useColors} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, radii} from '../../theme.js';

function listOptions({kind, name}) {
  if (kind === 'yesno') {
    return [
      {value: 1, text: t('trackers.yes')},
      {value: 0, text: t('trackers.no')},
    ];
  }
  return [1, 2, 3, 4, 5].map(value => ({
    value,
    text: value,
    label: t('trackers.log.rate', {name, value}),
  }));
}

/** One button for each value of a scale or yes-no tracker. */
export default function ValuePicker({tracker, value, onChange}) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={tracker.name} style={styles.row}>
      {listOptions(tracker).map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.option, {backgroundColor: colors[isSelected ? tracker.color : 'fill']}]}
            onPress={() => onChange(option.value)}>
            <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
              {option.text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
