import {StyleSheet, View} from 'react-native';

/** Hides what is behind it with an opaque fill. */
export default function BlurView({
  blurType,
  blurAmount,
  reducedTransparencyFallbackColor,
  style,
  ...viewProps
}) {
  return <View {...viewProps} style={[blurType === 'dark' ? styles.dark : styles.light, style]} />;
}

const styles = StyleSheet.create({
  light: {backgroundColor: '#E9ECF2'},
  dark: {backgroundColor: '#1C2130'},
});
