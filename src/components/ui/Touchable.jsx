import {Pressable, StyleSheet} from 'react-native';

/** A button by default, with the app's pressed and disabled feedback. */
export default function Touchable({style, disabled, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
