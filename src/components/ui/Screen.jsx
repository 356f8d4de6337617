import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useColors} from '../../context/appearance.jsx';

/** The root of a screen. Edge-to-edge Android does not resize for the keyboard, so both platforms pad for it. */
export default function Screen({background = 'background', children}) {
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors[background]}]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
