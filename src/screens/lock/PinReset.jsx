import {useState} from 'react';
import ArrowLeftIcon from 'react-native-heroicons/outline/esm/ArrowLeftIcon.js';
import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {useSession} from '../../context/session.js';
import {useBackHandler} from '../../hooks/useBackHandler.js';
import {t} from '../../locales/i18n.js';
import {recordSignIn} from '../../services/notifications.js';
import Reauthentication from '../auth/Reauthentication.jsx';
import PinSetup from './PinSetup.jsx';

/** Replaces a forgotten PIN after a new sign-in. The session stays open, so unsent changes are kept. */
export default function PinReset({timeoutCount, onSaved, onCancel}) {
  const session = useSession();
  // The code form outlasts a visit to the mail app, but a completed sign-in lapses with the lock's timeout.
  const [verifiedTimeoutCount, setVerifiedTimeoutCount] = useState(null);
  useBackHandler(onCancel);

  function handleVerified() {
    recordSignIn(session, {isPinReset: true});
    setVerifiedTimeoutCount(timeoutCount);
  }

  if (verifiedTimeoutCount === timeoutCount) {
    return <PinSetup onSaved={onSaved} onCancel={onCancel} />;
  }
  return (
    <Screen>
      <Header
        title={t('lock.resetTitle')}
        leading={<IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={onCancel} />}
      />
      <Reauthentication
        isEmailMasked
        icon={KeyIcon}
        color="amber"
        message={t('lock.resetMessage')}
        onVerified={handleVerified}
      />
    </Screen>
  );
}
