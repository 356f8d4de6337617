import {View} from 'react-native';
import {useColors} from '../../context/appearance.jsx';

/** Draws the Heroicons component `icon` in a colour token. Screen readers skip it. */
export default function Icon({icon: Glyph, size = 22, color = 'text', strokeWidth = 1.6}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
