import {showToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {disableAppLock} from '../../services/appLock.js';
import PinLayout from './PinLayout.jsx';
import PinVerification from './PinVerification.jsx';

export default function DisableLockScreen({navigation}) {
  const platform = usePlatform();
  const disableLock = useServerAction(disableAppLock, {
    onSuccess() {
      navigation.goBack();
      showToast(t('lock.disabled'));
    },
  });
  return (
    <PinLayout title={t('lock.enterTitle')} onCancel={navigation.goBack}>
      <PinVerification
        hint={t('lock.disableHint')}
        onVerified={() => disableLock.mutate(platform)}
      />
    </PinLayout>
  );
}
