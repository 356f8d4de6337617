import {StyleSheet} from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/esm/ArrowUturnLeftIcon.js';
import Button from '../../components/ui/Button.jsx';
import FooterContainer from '../../components/ui/FooterContainer.jsx';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {t} from '../../locales/i18n.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';

/** The space that scrolling content leaves above the tab bar for this button. */
export const TODAY_BUTTON_CLEARANCE = MIN_TOUCH_SIZE + 2 * spacing.md;

/** Floats above the tab bar while the calendar is away from today. */
export default function TodayButton({onPress}) {
  const paddingBottom = useBottomInset() + spacing.md;
  return (
    <FooterContainer style={[styles.container, {paddingBottom}]}>
      <Button
        isCompact
        variant="accent"
        icon={ArrowUturnLeftIcon}
        label={t('dates.today')}
        style={styles.button}
        onPress={onPress}
      />
    </FooterContainer>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', right: spacing.lg, bottom: 0, pointerEvents: 'box-none'},
  button: {paddingHorizontal: spacing.lg},
});
