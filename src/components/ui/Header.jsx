import {StyleSheet, View} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/esm/ChevronDownIcon.js';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import LinePattern from '../../assets/LinePattern.jsx';
import {useColors} from '../../context/appearance.jsx';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const MAX_TITLE_FONT_SCALE = 1.4;
const MAX_LARGE_TITLE_LENGTH = 28;

function Title({text, hint, onPress}) {
  const isLong = text.length > MAX_LARGE_TITLE_LENGTH;
  const heading = (
    <Text
      role="heading"
      variant={isLong ? 'heading' : 'title'}
      color="onHeader"
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={styles.title}>
      {text}
    </Text>
  );
  if (!onPress) {
    return heading;
  }
  return (
    <Touchable accessibilityHint={hint} style={styles.titleButton} onPress={onPress}>
      {heading}
      <Icon icon={ChevronDownIcon} size={16} color="onHeaderMuted" strokeWidth={2.4} />
    </Touchable>
  );
}

/**
 * The navy header. `leading` and `actions` are buttons beside the title; `children` go below it. `onTitlePress` makes
 * the title a button, which `titleHint` explains to screen readers. `field` is an input in place of the title.
 */
export default function Header({
  title,
  titleHint,
  onTitlePress,
  subtitle,
  field,
  leading,
  actions,
  children,
}) {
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
          {field}
          {Boolean(title) && <Title text={title} hint={titleHint} onPress={onTitlePress} />}
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderMuted"
              numberOfLines={2}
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
  title: {flexShrink: 1},
  titleButton: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
  },
  titles: {flex: 1, paddingLeft: spacing.xs},
});
