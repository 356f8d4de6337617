import {ScrollView, View} from 'react-native';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';
import Button from './Button.jsx';
import Text from './Text.jsx';

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  onAnswer,
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  text: {gap: spacing.sm, paddingBottom: spacing.md},
}));
