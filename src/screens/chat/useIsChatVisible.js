import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useIsLocked} from '../../context/appLock.js';
import {usePlatform} from '../../context/platform.js';

/** Whether the user can see the chat, which stays mounted behind other tabs, other apps and the lock. */
export function useIsChatVisible() {
  const {appState} = usePlatform();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.getState) === 'active';
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  return isAppActive && isFocused && !isLocked;
}
