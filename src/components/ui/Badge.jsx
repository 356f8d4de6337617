import {View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {MAX_COMPACT_FONT_SCALE, radii} from '../../theme.js';
import Text from './Text.jsx';

const MAX_SHOWN_COUNT = 99;

/** A count on the accent colour. It renders nothing for zero; its parent's label must speak the count. */
export default function Badge({count, style}) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
