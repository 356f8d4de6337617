import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {verifyBiometrics} from '../../services/appLock.js';
import {selectLockSettings} from '../../store/appLock.js';
import PinLayout from './PinLayout.jsx';
import PinReset from './PinReset.jsx';
import PinTextButton from './PinTextButton.jsx';
import PinVerification from './PinVerification.jsx';
import {useBiometrics} from './useBiometrics.js';

/** `timeoutCount` comes from `useLockState`. */
export default function LockScreen({isAppActive, timeoutCount, onUnlock}) {
  const session = useSession();
  const platform = usePlatform();
  const isBiometricEnabled = useSelector(state => selectLockSettings(state)?.isBiometricEnabled);
  const biometrics = useBiometrics();
  const [isResetting, setIsResetting] = useState(false);
  const promptedTimeoutCountRef = useRef(null);

  const {
    mutate: promptBiometrics,
    data: biometricStatus,
    isError,
  } = useMutation({
    mutationFn: () => verifyBiometrics(session, platform, biometrics.prompt),
    onSuccess: status => status === 'success' && onUnlock(),
  });
  const canUseBiometrics = Boolean(isBiometricEnabled && biometrics) && !isResetting;
  const haveBiometricsFailed = isError || ['denied', 'unavailable'].includes(biometricStatus);

  useEffect(() => {
    // The app becomes active again after a cancelled prompt, which must not open another.
    if (canUseBiometrics && isAppActive && promptedTimeoutCountRef.current !== timeoutCount) {
      promptedTimeoutCountRef.current = timeoutCount;
      promptBiometrics();
    }
  }, [canUseBiometrics, isAppActive, promptBiometrics, timeoutCount]);

  if (isResetting) {
    return (
      <PinReset
        timeoutCount={timeoutCount}
        onSaved={onUnlock}
        onCancel={() => setIsResetting(false)}
      />
    );
  }
  return (
    <PinLayout title={t('lock.enterTitle')}>
      <PinVerification
        hint={haveBiometricsFailed ? t('lock.biometricFailed') : null}
        extraKey={
          canUseBiometrics && {
            icon: biometrics.icon,
            label: t('lock.useBiometrics', {name: biometrics.name}),
            onPress: () => promptBiometrics(),
          }
        }
        onVerified={onUnlock}
      />
      <PinTextButton label={t('lock.forgotPin')} onPress={() => setIsResetting(true)} />
    </PinLayout>
  );
}
