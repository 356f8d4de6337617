import Svg, {Path} from 'react-native-svg';

export default function AppleLogo({size, color}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 25" fill={color}>
      <Path d="M12.2 7c1.3 0 2.3-1.2 4.5-1.2 1.7 0 3.4.8 4.4 2.4-3.5 2.1-3.1 7 .7 8.6-1 2.6-3.1 6.2-5.5 6.2-1.5 0-2.1-1-4-1s-2.6 1-4 1C5.3 23 2.4 17.5 2.4 13c0-4.6 2.9-7.1 5.7-7.1 1.8 0 3 1.1 4.1 1.1z" />
      <Path d="M12 5.5C11.8 3 13.9.5 16.6.3c.2 2.6-1.9 5.3-4.6 5.2z" />
    </Svg>
  );
}
