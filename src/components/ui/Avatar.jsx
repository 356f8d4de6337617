import sum from 'lodash-es/sum.js';
import {StyleSheet, View} from 'react-native';
import {COLOR_NAMES} from '../../../functions/shared/fieldSchemas.js';
import {useColors} from '../../context/appearance.jsx';
import {getTint, radii} from '../../theme.js';
import {getInitial} from '../../utils/text.js';
import Text from './Text.jsx';

/** Returns the colour token that identifies `userId` on every screen and device. */
export function getUserColor(userId) {
  return COLOR_NAMES[
    sum([...userId].map(character => character.charCodeAt(0))) % COLOR_NAMES.length
  ];
}

export default function Avatar({userId, name, size = 40}) {
  const colors = useColors();
  const color = getUserColor(userId);
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor: getTint(colors[color])}]}>
      <Text
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={{fontSize: size * 0.42, lineHeight: size * 0.6}}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
