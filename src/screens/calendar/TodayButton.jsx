import {StyleSheet} from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/esm/ArrowUturnLeftIcon.js';
import Button from '../../components/ui/Button.jsx';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';

/** The space that scrolling content leaves above the tab bar for this button. */
export const TODAY_BUTTON_CLEARANCE = MIN_TOUCH_SIZE + 2 * spacing.md;

/** Floats above the tab bar while the calendar is away from today. */
export default function TodayButton({onPress}) {
  const bottom = useBottomInset() + spacing.md;
  return (
    <Button
      isCompact
      variant="accent"
      icon={ArrowUturnLeftIcon}
      label={t('dates.today')}
      style={[styles.button, {bottom}]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.lg, paddingHorizontal: spacing.lg},
});
