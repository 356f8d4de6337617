import {StyleSheet, View} from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import MapPinIcon from 'react-native-heroicons/outline/esm/MapPinIcon.js';
import {useIsWindowShort} from '../hooks/useWindowSize.js';
import {spacing} from '../theme.js';
import BackButton from './ui/BackButton.jsx';
import Header from './ui/Header.jsx';
import Icon from './ui/Icon.jsx';
import Text from './ui/Text.jsx';

const MAX_FONT_SCALE = 1.3;
const MAX_DISPLAY_TITLE_LENGTH = 24;

function getTitleVariant(title, isWindowShort) {
  if (title.length <= MAX_DISPLAY_TITLE_LENGTH) {
    return 'display';
  }
  return isWindowShort ? 'heading' : 'title';
}

function DetailLine({icon, text, ...textProps}) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={19} color="onHeader" />
      <Text
        color="onHeader"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.lineText}
        {...textProps}>
        {text}
      </Text>
    </View>
  );
}

/** The tall header of a request or an event: a caption beside the back button, then its title, time and place. */
export default function DetailHeader({caption, title, timeText, place, actions}) {
  const isWindowShort = useIsWindowShort();
  return (
    <Header subtitle={caption} leading={<BackButton />} actions={actions}>
      <View style={styles.details}>
        <Text
          role="heading"
          variant={getTitleVariant(title, isWindowShort)}
          color="onHeader"
          maxFontSizeMultiplier={1}>
          {title}
        </Text>
        <DetailLine icon={ClockIcon} text={timeText} variant="bodyStrong" />
        {Boolean(place) && <DetailLine icon={MapPinIcon} text={place} numberOfLines={1} />}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  details: {gap: 6, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  lineText: {flex: 1},
});
