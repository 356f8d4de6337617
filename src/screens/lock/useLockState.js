import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../../context/platform.js';
import {hasLockTimedOut} from '../../domain/appLock.js';

/**
 * Follows the app's state. `timeoutCount` increases on each return after the lock's timeout, in the same render as
 * `appStateName` becomes `active`. `isAuthenticated` holds from `markAuthenticated()` until the next timeout.
 */
export function useLockState() {
  const {appState} = usePlatform();
  const [state, setState] = useState(() => ({
    appStateName: appState.getState(),
    timeoutCount: 0,
    isAuthenticated: false,
  }));

  useEffect(() => {
    let backgroundedAtMs = null;

    function handleAppState(appStateName) {
      const wasInBackground = backgroundedAtMs !== null;
      if (wasInBackground && appStateName !== 'active') {
        return;
      }
      const hasTimedOut = wasInBackground && hasLockTimedOut(backgroundedAtMs, Date.now());
      // A biometric prompt makes the app `inactive`, so only `background` starts the timeout.
      backgroundedAtMs = appStateName === 'background' ? Date.now() : null;
      setState(current =>
        hasTimedOut
          ? {appStateName, timeoutCount: current.timeoutCount + 1, isAuthenticated: false}
          : {...current, appStateName},
      );
    }

    handleAppState(appState.getState());
    return appState.subscribe(handleAppState);
  }, [appState]);

  const markAuthenticated = useCallback(
    () => setState(current => ({...current, isAuthenticated: true})),
    [],
  );

  return {...state, markAuthenticated};
}
