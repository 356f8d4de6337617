import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../context/appearance.jsx';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import LinePattern from '../../assets/LinePattern.jsx';
import Text from './Text.jsx';

const MAX_TITLE_FONT_SCALE = 1.4;

/** The navy header. `leading` and `actions` are buttons beside the title; `children` go below it. */
export default function Header({title, subtitle, leading, actions, children}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {paddingTop: insets.top + spacing.sm, backgroundColor: colors.header},
      ]}>
      <LinePattern />
      <View style={styles.bar}>
        {leading}
        <View style={styles.titles}>
          {Boolean(title) && (
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  bar: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titles: {flex: 1, paddingLeft: spacing.xs},
});
