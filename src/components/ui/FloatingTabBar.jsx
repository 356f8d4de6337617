import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext, useLayoutEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useIsKeyboardVisible} from '../../hooks/useBottomInset.js';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';
import Badge from './Badge.jsx';
import BottomFade from './BottomFade.jsx';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

const BAR_HEIGHT = 62;
const MAX_TAB_WIDTH = 110;

function TabButton({title, icon, selectedIcon, badgeCount, isSelected, onPress}) {
  const styles = useStyles();
  const isNarrow = useIsWindowNarrow();
  const color = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? t('common.withBadge', {label: title, count: badgeCount}) : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      style={[
        styles.tab,
        isSelected && styles.selectedTab,
        isSelected && isNarrow && styles.wideTab,
      ]}
      onPress={onPress}>
      <Icon icon={isSelected ? selectedIcon : icon} color={color} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}>
        {title}
      </Text>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

/** Each tab's options are `{title, icon, selectedIcon, badgeCount}`. */
function FloatingTabBar({state, descriptors, navigation}) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const isKeyboardVisible = useIsKeyboardVisible();

  useLayoutEffect(() => reportHeight(BAR_HEIGHT + bottom), [bottom, reportHeight]);

  function handlePress(route) {
    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    navigation.navigate(route.name, route.params);
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.container, {paddingBottom: bottom}]}>
      <BottomFade />
      <View role="tablist" style={[styles.bar, {maxWidth: state.routes.length * MAX_TAB_WIDTH}]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => handlePress(route)}
          />
        ))}
      </View>
    </View>
  );
}

export function renderFloatingTabBar(tabBarProps) {
  return <FloatingTabBar {...tabBarProps} />;
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    height: BAR_HEIGHT,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 24px 4px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedTab: {backgroundColor: colors.primary},
  // Keeps the longest label inside the rounded ends of the selected tab.
  wideTab: {flex: 1.3},
  label: {letterSpacing: -0.2},
  badge: {position: 'absolute', top: 2, left: '50%', marginLeft: spacing.xs},
}));
