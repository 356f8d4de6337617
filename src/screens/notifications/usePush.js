import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {displayPush, registerPush} from '../../services/push.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {useNotificationPermission} from './useNotificationPermission.js';

/** Registers for push once it is permitted. A token can change, so each reconnect and foreground registers again. */
export function usePushRegistration() {
  const platform = usePlatform();
  const session = useSession();
  const isOffline = useSelector(selectIsOffline);
  const {status} = useNotificationPermission();
  const canRegister = Boolean(platform.pushService) && status === 'granted' && !isOffline;

  useEffect(() => {
    if (!canRegister) {
      return undefined;
    }
    registerPush(session, platform);
    return platform.appState.subscribe(
      state => state === 'active' && registerPush(session, platform),
    );
  }, [canRegister, platform, session]);
}

/** Displays each push that arrives while the user is signed in. */
export function usePushMessages() {
  const platform = usePlatform();
  const session = useSession();
  const navigation = useNavigation();

  useEffect(
    () =>
      platform.pushService?.onMessage(payload => {
        const isChatOpen =
          platform.appState.getState() === 'active' &&
          navigation.getCurrentRoute().name === 'CircleChat';
        const openChatCircleId = isChatOpen
          ? navigation.getRootState().routes.at(-1).params.circleId
          : null;
        return displayPush(session, platform, {payload, openChatCircleId});
      }),
    [navigation, platform, session],
  );
}
