import {StyleSheet, View} from 'react-native';
import ArchArtwork from '../../assets/ArchArtwork.jsx';
import {useIsKeyboardVisible} from '../../hooks/useBottomInset.js';
import {spacing} from '../../theme.js';
import Text from './Text.jsx';

/** Artwork and a sentence above a short form. The artwork gives way to the keyboard. */
export default function IntroBlock({icon, color, message}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.block}>
      {!isKeyboardVisible && <ArchArtwork icon={icon} color={color} />}
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {alignItems: 'center', gap: spacing.lg, padding: spacing.md},
});
