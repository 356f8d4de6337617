import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useIsLocked} from '../context/appLock.js';

/** Has the screen reader speak `message`, but not from behind the app lock. A new `repeatKey` speaks it again. */
export function useAnnouncement(message, repeatKey) {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isLocked, message, repeatKey]);
}
