import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import Icon from '../components/ui/Icon.jsx';
import {useColors} from '../context/appearance.jsx';
import {useIsWindowShort} from '../hooks/useWindowSize.js';

const SHORT_WINDOW_SCALE = 0.7;

/** The picture of an empty state: `icon` in a lit alcove, beside a plant. */
export default function ArchArtwork({icon, color}) {
  const colors = useColors();
  const mainColor = colors[color];
  const scale = useIsWindowShort() ? SHORT_WINDOW_SCALE : 1;
  const size = {width: 200 * scale, height: 140 * scale};
  return (
    <View aria-hidden style={[styles.artwork, size, {paddingTop: 64 * scale}]}>
      <Svg {...size} viewBox="0 0 200 140" fill="none" style={styles.drawing}>
        <Path
          d="M44 134V62a56 56 0 0 1 112 0v72"
          stroke={mainColor}
          strokeOpacity={0.25}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d="M56 134V63a44 44 0 0 1 88 0v71z" fill={mainColor} fillOpacity={0.12} />
        <Path d="M100 19v14" stroke={mainColor} strokeOpacity={0.5} strokeWidth={1.5} />
        <Path d="M91 42a9 9 0 0 1 18 0z" fill={colors.accent} />
        <Path
          d="M177 116c-11-5-13-16-11-25 9 4 12 14 11 25zm0 0c0-15 4-26 13-32 3 12-1 26-13 32z"
          fill={mainColor}
          fillOpacity={0.45}
        />
        <Path d="M167 116h20l-3 18h-14z" fill={colors.accent} />
        <Path d="M22 50q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9z" fill={colors.accent} />
        <Circle cx={30} cy={92} r={2.5} fill={mainColor} fillOpacity={0.35} />
        <Circle cx={174} cy={40} r={3.5} fill={mainColor} fillOpacity={0.25} />
        <Path
          d="M8 135h188"
          stroke={mainColor}
          strokeOpacity={0.25}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <Icon icon={icon} size={48 * scale} color={color} strokeWidth={1.3} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {alignItems: 'center'},
  drawing: {position: 'absolute', top: 0, left: 0},
});
