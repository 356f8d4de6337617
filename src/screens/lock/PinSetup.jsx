import {useContext, useState} from 'react';
import {useSelector} from 'react-redux';
import {MarkAuthenticatedContext} from '../../context/appLock.js';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {savePin} from '../../services/appLock.js';
import {selectLockSettings} from '../../store/appLock.js';
import BiometricOffer from './BiometricOffer.jsx';
import PinInput from './PinInput.jsx';
import PinLayout from './PinLayout.jsx';
import {useBiometrics} from './useBiometrics.js';

/** Asks for a new PIN twice and saves it. With a phone's first PIN, it offers biometrics too. */
export default function PinSetup({hint = t('lock.chooseHint'), onSaved, onCancel}) {
  const session = useSession();
  const platform = usePlatform();
  const markAuthenticated = useContext(MarkAuthenticatedContext);
  const lockSettings = useSelector(selectLockSettings);
  const biometrics = useBiometrics();
  const [{step, pin, errorMessage}, setState] = useState({step: 'choose'});

  async function finishSetup(isBiometricEnabled) {
    if (!lockSettings) {
      // Saving a first PIN turns the lock on, which would otherwise ask for that PIN at once.
      markAuthenticated();
    }
    try {
      await savePin(session, platform, {pin, isBiometricEnabled});
      onSaved?.();
    } catch {
      setState({step: 'choose', errorMessage: t('lock.saveFailed')});
    }
  }

  async function handleRepeatedPin(repeatedPin) {
    if (repeatedPin !== pin) {
      setState({step: 'choose', errorMessage: t('lock.mismatch')});
    } else if (biometrics && !lockSettings) {
      setState({step: 'biometrics', pin});
    } else {
      await finishSetup(lockSettings?.isBiometricEnabled ?? false);
    }
  }

  async function handleBiometricsAccepted() {
    const {status} = await platform.biometrics
      .enable(biometrics.prompt)
      .catch(() => ({status: 'failed'}));
    if (status === 'success') {
      await finishSetup(true);
    } else if (status !== 'cancelled') {
      setState({step, pin, errorMessage: t('lock.biometricFailed')});
    }
  }

  if (step === 'biometrics') {
    return (
      <BiometricOffer
        biometrics={biometrics}
        errorMessage={errorMessage}
        onAccept={handleBiometricsAccepted}
        onSkip={() => finishSetup(false)}
      />
    );
  }
  if (step === 'repeat') {
    return (
      <PinLayout title={t('lock.repeatTitle')} onCancel={onCancel}>
        <PinInput hint={t('lock.repeatHint')} onComplete={handleRepeatedPin} />
      </PinLayout>
    );
  }
  return (
    <PinLayout title={t('lock.chooseTitle')} onCancel={onCancel}>
      <PinInput
        hint={hint}
        errorMessage={errorMessage}
        onComplete={chosenPin => setState({step: 'repeat', pin: chosenPin})}
      />
    </PinLayout>
  );
}
