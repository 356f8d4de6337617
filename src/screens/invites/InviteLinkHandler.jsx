import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useIsLocked} from '../../context/appLock.js';
import {usePendingInvite} from '../../context/pendingInvite.jsx';

/** Opens the join form for an invite link. The user still has to submit it. */
export default function InviteLinkHandler() {
  const navigation = useNavigation();
  const {code, clearCode} = usePendingInvite();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (code && !isLocked) {
      navigation.dispatch(StackActions.push('JoinCircle', {code}));
      clearCode();
    }
  }, [clearCode, code, isLocked, navigation]);

  return null;
}
