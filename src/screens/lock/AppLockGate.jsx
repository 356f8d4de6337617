import {useQuery} from '@tanstack/react-query';
import {BackHandler, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import LaunchScreen from '../../components/ui/LaunchScreen.jsx';
import {IsLockedContext, MarkAuthenticatedContext} from '../../context/appLock.js';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {useBackHandler} from '../../hooks/useBackHandler.js';
import {t} from '../../locales/i18n.js';
import {restoreLockSettings} from '../../services/appLock.js';
import {selectLockSettings} from '../../store/appLock.js';
import {selectProfile} from '../../store/users.js';
import InactiveAppCover from './InactiveAppCover.jsx';
import LockScreen from './LockScreen.jsx';
import PinSetup from './PinSetup.jsx';
import {useLockState} from './useLockState.js';

/** Hides `children` while the app is locked. They stay mounted, so that forms and picker results survive. */
export default function AppLockGate({children}) {
  const session = useSession();
  const platform = usePlatform();
  const hasPin = useSelector(state => selectLockSettings(state) !== null);
  const hasProfile = useSelector(state => selectProfile(state) !== null);
  const isPinRequired = useSelector(state => selectProfile(state)?.appLock === true);
  const {appStateName, timeoutCount, isAuthenticated, markAuthenticated} = useLockState();
  // If this read fails, the local value decides alone, so a broken keychain locks out no user who has no PIN.
  const {isPending: isReadingKeychain} = useQuery({
    queryKey: ['lockSettings'],
    queryFn: () => restoreLockSettings(session, platform).then(() => null),
    staleTime: Infinity,
    gcTime: 0,
  });
  const isLocked = hasPin ? !isAuthenticated : isReadingKeychain || isPinRequired;

  // Android asks the latest handler first, and the navigator adds its own when the profile has loaded.
  useBackHandler(isLocked && hasProfile ? BackHandler.exitApp : undefined);

  function renderLock() {
    if (hasPin) {
      return (
        <LockScreen
          isAppActive={appStateName === 'active'}
          timeoutCount={timeoutCount}
          onUnlock={markAuthenticated}
        />
      );
    }
    return isReadingKeychain ? <LaunchScreen /> : <PinSetup hint={t('lock.newPhoneHint')} />;
  }

  return (
    <MarkAuthenticatedContext value={markAuthenticated}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hiddenContent]}>
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && <View style={StyleSheet.absoluteFill}>{renderLock()}</View>}
      {hasPin && !isLocked && <InactiveAppCover appStateName={appStateName} />}
    </MarkAuthenticatedContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  // `display: 'none'` would remove the native views, and their scroll positions with them.
  hiddenContent: {opacity: 0, pointerEvents: 'none'},
});
