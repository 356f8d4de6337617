import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import {useColors} from '../../context/appearance.jsx';
import {radii} from '../../theme.js';
import Icon from './Icon.jsx';

/** A ring that fills with the token `color` when it is checked. Its parent handles the press. */
export default function CheckMark({isChecked, color = 'primary'}) {
  const colors = useColors();
  const colorStyle = isChecked
    ? {borderColor: colors[color], backgroundColor: colors[color]}
    : {borderColor: colors.textMuted};
  return (
    <View style={[styles.ring, colorStyle]}>
      {isChecked && <Icon icon={CheckIcon} size={15} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
