import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Calls `onBack`, if given, for Android's back button. */
export function useBackHandler(onBack) {
  const isEnabled = Boolean(onBack);
  const handleBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
