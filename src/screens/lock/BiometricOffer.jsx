import {StyleSheet, View} from 'react-native';
import Button from '../../components/ui/Button.jsx';
import Text from '../../components/ui/Text.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import PinLayout from './PinLayout.jsx';
import PinTextButton from './PinTextButton.jsx';

/** `biometrics` is the result of `useBiometrics`. */
export default function BiometricOffer({biometrics: {name, icon}, errorMessage, onAccept, onSkip}) {
  return (
    <PinLayout title={t('lock.biometricTitle', {name})}>
      <Text color={errorMessage ? 'accent' : 'onHeaderMuted'} align="center" style={styles.message}>
        {errorMessage ?? t('lock.biometricMessage')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="accent"
          icon={icon}
          label={t('lock.useBiometrics', {name})}
          style={styles.acceptButton}
          onPress={onAccept}
        />
        <PinTextButton label={t('lock.pinOnly')} onPress={onSkip} />
      </View>
    </PinLayout>
  );
}

const styles = StyleSheet.create({
  message: {maxWidth: 290},
  actions: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl},
  acceptButton: {minWidth: 240},
});
