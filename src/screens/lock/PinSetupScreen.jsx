import {useState} from 'react';
import {useSelector} from 'react-redux';
import {showToast} from '../../components/ui/toasts.js';
import {t} from '../../locales/i18n.js';
import {selectLockSettings} from '../../store/appLock.js';
import PinLayout from './PinLayout.jsx';
import PinSetup from './PinSetup.jsx';
import PinVerification from './PinVerification.jsx';

/** Turns the lock on, or changes the PIN after asking for the current one. */
export default function PinSetupScreen({navigation}) {
  const hasPin = useSelector(state => selectLockSettings(state) !== null);
  const [isVerified, setIsVerified] = useState(!hasPin);

  function handleSaved() {
    navigation.goBack();
    showToast(t('lock.saved'));
  }

  if (isVerified) {
    return <PinSetup onSaved={handleSaved} onCancel={navigation.goBack} />;
  }
  return (
    <PinLayout title={t('lock.enterTitle')} onCancel={navigation.goBack}>
      <PinVerification hint={t('lock.changeHint')} onVerified={() => setIsVerified(true)} />
    </PinLayout>
  );
}
