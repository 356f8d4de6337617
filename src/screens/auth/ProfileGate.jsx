import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import LaunchScreen from '../../components/ui/LaunchScreen.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {t} from '../../locales/i18n.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {selectProfileState} from '../../store/users.js';
import ProfileSetupScreen from './ProfileSetupScreen.jsx';

/** Renders `children` once the signed-in user has a profile. */
export default function ProfileGate({children}) {
  const profileState = useSelector(selectProfileState);
  const isOffline = useSelector(selectIsOffline);

  if (profileState === 'ready') {
    return children;
  }
  if (profileState === 'missing') {
    return <ProfileSetupScreen />;
  }
  if (!isOffline) {
    return <LaunchScreen />;
  }
  return (
    <Screen>
      <Header title={t('common.appName')} />
      <ScrollContent>
        <EmptyState
          icon={SignalSlashIcon}
          color="private"
          title={t('sync.waiting')}
          message={t('auth.connectingMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
