import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {SIGN_IN_CODE_RESEND_SECONDS} from '../../../functions/shared/limits.js';
import Button from '../../components/ui/Button.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import Text from '../../components/ui/Text.jsx';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import {requestSignInCode} from '../../services/signIn.js';
import {spacing} from '../../theme.js';

/** It reports its result in place, because the app lock, which also uses it, hides toasts. */
export default function ResendCodeButton({email, onSent}) {
  const {firebase} = usePlatform();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(SIGN_IN_CODE_RESEND_SECONDS);
  const [{status, error}, setRequest] = useState({status: 'idle'});

  useEffect(() => {
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((Date.now() - sentAtMs) / 1000);
      setRemainingSeconds(Math.max(SIGN_IN_CODE_RESEND_SECONDS - elapsedSeconds, 0));
    }, 250);
    return () => clearInterval(timer);
  }, [sentAtMs]);

  async function handlePress() {
    setRequest({status: 'sending'});
    try {
      await requestSignInCode(firebase, email);
      setSentAtMs(Date.now());
      setRemainingSeconds(SIGN_IN_CODE_RESEND_SECONDS);
      setRequest({status: 'sent'});
      onSent();
    } catch (requestError) {
      setRequest({status: 'failed', error: requestError});
    }
  }

  return (
    <>
      {remainingSeconds > 0 ? (
        <Text color="textMuted" align="center" style={styles.countdown}>
          {t('auth.resendIn', {seconds: String(remainingSeconds).padStart(2, '0')})}
        </Text>
      ) : (
        <Button
          isCompact
          variant="plain"
          label={t('auth.resend')}
          isBusy={status === 'sending'}
          onPress={handlePress}
        />
      )}
      {status === 'sent' && (
        <Text role="alert" variant="caption" color="success" align="center">
          {t('auth.resent')}
        </Text>
      )}
      <ErrorMessage message={error && formatError(error)} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: {paddingVertical: spacing.md, fontVariant: ['tabular-nums']},
});
