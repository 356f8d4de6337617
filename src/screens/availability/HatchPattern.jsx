import {useId} from 'react';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {useColors} from '../../context/appearance.jsx';

/** Diagonal lines that fill their parent. They mark time about which nothing is known. */
export default function HatchPattern() {
  const colors = useColors();
  const patternId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={patternId} patternUnits="userSpaceOnUse" width={8} height={8}>
          <Path d="M-1 1l2-2M0 8l8-8M7 9l2-2" stroke={colors.switchTrack} strokeWidth={1} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
