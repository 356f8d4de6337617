import Svg, {Path} from 'react-native-svg';

/** Google's brand guidelines fix these colours, so they are not theme tokens. */
export default function GoogleLogo({size}) {
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24" fill="none" strokeWidth={4.7}>
      <Path d="M-8.56-4.36A9.6 9.6 0 0 1 6.3-7.25" stroke="#EA4335" />
      <Path d="M-8.56 4.36a9.6 9.6 0 0 1 0-8.72" stroke="#FBBC05" />
      <Path d="M5.9 7.57A9.6 9.6 0 0 1-8.56 4.36" stroke="#34A853" />
      <Path d="M0 0h9.4a9.6 9.6 0 0 1-3.5 7.57" stroke="#4285F4" />
    </Svg>
  );
}
