import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {getTint} from '../../theme.js';
import Icon from './Icon.jsx';

/** An icon inside the logo's arch: on a tint of `color`, or on the colour itself when `isFilled`. */
export default function ArchIcon({icon, color, width = 52, isFilled}) {
  const colors = useColors();
  const shape = {
    width,
    height: Math.round(width * 1.14),
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: width / 6,
    borderBottomRightRadius: width / 6,
    backgroundColor: isFilled ? colors[color] : getTint(colors[color]),
  };
  return (
    <View style={[styles.arch, shape]}>
      <Icon
        icon={icon}
        size={Math.round(width * 0.48)}
        color={isFilled ? 'onPrimary' : color}
        strokeWidth={1.4}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  arch: {alignItems: 'center', justifyContent: 'center', paddingTop: 2},
});
