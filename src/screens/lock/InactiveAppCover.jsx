import {StyleSheet, View} from 'react-native';
import LaunchScreen from '../../components/ui/LaunchScreen.jsx';
import {useColors} from '../../context/appearance.jsx';
import {usePlatform} from '../../context/platform.js';

/**
 * Covers the screens from when the app is left until the lock has decided on its return, which is after the native
 * cover has gone. Only iOS is ever `inactive`, so Android, where the blur library can crash, never renders it.
 */
export default function InactiveAppCover({appStateName}) {
  const {BlurView} = usePlatform();
  const colors = useColors();

  if (appStateName === 'inactive') {
    return (
      <BlurView
        blurType="dark"
        blurAmount={32}
        reducedTransparencyFallbackColor={colors.brand}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (appStateName === 'background') {
    return (
      <View style={StyleSheet.absoluteFill}>
        <LaunchScreen />
      </View>
    );
  }
  return null;
}
