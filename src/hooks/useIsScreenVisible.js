import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useIsLocked} from '../context/appLock.js';
import {usePlatform} from '../context/platform.js';

/** Whether the user can see the calling screen, which stays mounted behind other screens, other apps and the lock. */
export function useIsScreenVisible() {
  const {appState} = usePlatform();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.getState) === 'active';
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  return isAppActive && isFocused && !isLocked;
}
