import {StyleSheet, View} from 'react-native';
import {COLOR_NAMES} from '../../../functions/shared/fieldSchemas.js';
import {useColors} from '../../context/appearance.jsx';
import {getTint, radii} from '../../theme.js';
import {getInitial} from '../../utils/text.js';
import Text from './Text.jsx';

const HASH_BASE = 31;
const HASH_MODULUS = 10_007;

function hashText(text) {
  return [...text].reduce(
    (hash, character) => (hash * HASH_BASE + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/** Returns the colour token that identifies `userId` on every screen and device. */
export function getUserColor(userId) {
  return COLOR_NAMES[hashText(userId) % COLOR_NAMES.length];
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
