import {useNavigation} from '@react-navigation/native';
import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import {useSelector} from 'react-redux';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SwitchRow from '../../components/ui/SwitchRow.jsx';
import {showErrorToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {setBiometricEnabled} from '../../services/appLock.js';
import {selectLockSettings} from '../../store/appLock.js';
import {useBiometrics} from './useBiometrics.js';

/** The rows of Settings for this phone's lock. */
export default function AppLockSettings() {
  const navigation = useNavigation();
  const platform = usePlatform();
  const lockSettings = useSelector(selectLockSettings);
  const biometrics = useBiometrics();
  const biometricUpdate = useServerAction(
    (session, isEnabled) =>
      setBiometricEnabled(session, platform, {isEnabled, prompt: biometrics.prompt}),
    {
      onSuccess: status =>
        ['denied', 'unavailable'].includes(status) && showErrorToast(t('lock.biometricFailed')),
    },
  );

  return (
    <RowGroup>
      <SwitchRow
        icon={LockClosedIcon}
        title={t('lock.title')}
        subtitle={t('lock.summary')}
        value={lockSettings !== null}
        onValueChange={isEnabled => navigation.navigate(isEnabled ? 'PinSetup' : 'DisableLock')}
      />
      {lockSettings && biometrics && (
        <SwitchRow
          icon={biometrics.icon}
          title={t('lock.useBiometrics', {name: biometrics.name})}
          value={lockSettings.isBiometricEnabled}
          disabled={biometricUpdate.isPending}
          onValueChange={isEnabled => biometricUpdate.mutate(isEnabled)}
        />
      )}
      {lockSettings && (
        <Row
          icon={KeyIcon}
          title={t('lock.changePin')}
          onPress={() => navigation.navigate('PinSetup')}
        />
      )}
    </RowGroup>
  );
}
