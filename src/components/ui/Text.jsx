import {Text as NativeText} from 'react-native';
import {useColors} from '../../context/appearance.jsx';
import {typography} from '../../theme.js';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` is a colour token. */
export default function Text({variant = 'body', color = 'text', align, style, ...textProps}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}
