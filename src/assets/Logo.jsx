import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../context/appearance.jsx';

/** The arch and door, for a navy background. */
export default function Logo({size = 76}) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 62" fill="none">
      <Path
        d="M7 55V32a25 25 0 0 1 50 0v23"
        stroke={colors.onHeader}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M17 55V33a15 15 0 0 1 30 0v22a3 3 0 0 1-3 3H20a3 3 0 0 1-3-3z"
        fill={colors.accent}
      />
      <Circle cx={40} cy={42} r={2.4} fill={colors.brand} />
    </Svg>
  );
}
