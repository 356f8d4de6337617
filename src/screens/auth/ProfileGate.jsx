import {useEffect, useState} from 'react';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import LaunchScreen from '../../components/ui/LaunchScreen.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {recordPendingSignIn} from '../../services/signIn.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {selectProfileState} from '../../store/users.js';
import LockOfferScreen from '../lock/LockOfferScreen.jsx';
import ProfileSetupScreen from './ProfileSetupScreen.jsx';

/** Renders `children` once the signed-in user has a profile. A user who has just created it is offered the lock first. */
export default function ProfileGate({children}) {
  const session = useSession();
  const platform = usePlatform();
  const profileState = useSelector(selectProfileState);
  const isOffline = useSelector(selectIsOffline);
  const [isNewAccount, setIsNewAccount] = useState(false);
  const [isLockOfferAnswered, setIsLockOfferAnswered] = useState(false);

  useEffect(() => {
    if (profileState === 'ready') {
      recordPendingSignIn(session, platform);
    }
  }, [platform, profileState, session]);

  if (profileState === 'ready') {
    return isNewAccount && !isLockOfferAnswered ? (
      <LockOfferScreen onDone={() => setIsLockOfferAnswered(true)} />
    ) : (
      children
    );
  }
  if (profileState === 'missing') {
    return <ProfileSetupScreen onSubmit={() => setIsNewAccount(true)} />;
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
