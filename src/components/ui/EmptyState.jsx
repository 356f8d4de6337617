import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme.js';
import ArchArtwork from '../../assets/ArchArtwork.jsx';
import Button from './Button.jsx';
import Text from './Text.jsx';

/** Artwork, one sentence and the next action. It centres itself in the space that its parent leaves. */
export default function EmptyState({
  icon,
  color = 'violet',
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <View style={styles.container}>
      <ArchArtwork icon={icon} color={color} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {onAction && <Button label={actionLabel} style={styles.action} onPress={onAction} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  text: {maxWidth: 320, gap: spacing.sm},
  action: {minWidth: 200, marginTop: spacing.xs},
});
