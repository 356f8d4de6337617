import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import BackButton from '../../components/ui/BackButton.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Footer from '../../components/ui/Footer.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {showErrorToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {useSignOutReason} from '../../context/signUpDraft.jsx';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import {deleteAccount, revokeAppleAuthorization} from '../../services/accountDeletion.js';
import {signOutUser} from '../../services/sessionLifecycle.js';
import {getErrorReason} from '../../utils/errors.js';
import Reauthentication from '../auth/Reauthentication.jsx';

/** A code submits itself with its last digit, so the deletion has a button of its own afterwards. */
export default function ConfirmDeletionScreen({navigation}) {
  const session = useSession();
  const platform = usePlatform();
  const [, setSignOutReason] = useSignOutReason();
  const [signIn, setSignIn] = useState(null);

  const deletion = useMutation({
    async mutationFn({authorizationCode}) {
      // The right to delete does not depend on Apple, so a failed revocation is reported afterwards.
      const [revocation] = await Promise.allSettled([
        authorizationCode && revokeAppleAuthorization(session, authorizationCode),
      ]);
      await deleteAccount(session);
      setSignOutReason(
        revocation.status === 'fulfilled' ? 'accountDeleted' : 'accountDeletedAppleLinked',
      );
      await signOutUser(session, platform);
    },
    onError(error) {
      showErrorToast(formatError(error));
      if (getErrorReason(error) === 'recent-sign-in-required') {
        setSignIn(null);
      }
    },
  });

  return (
    <Screen>
      <Header title={t('account.deleteTitle')} leading={<BackButton />} />
      {signIn ? (
        <>
          <ScrollContent>
            <EmptyState
              icon={TrashIcon}
              color="danger"
              title={t('account.finalTitle')}
              message={t('account.finalMessage')}
            />
          </ScrollContent>
          <Footer>
            <Button
              variant="danger"
              label={t('account.deleteNow')}
              isBusy={deletion.isPending}
              onPress={() => deletion.mutate(signIn)}
            />
            <Button
              variant="secondary"
              label={t('account.keepAccount')}
              disabled={deletion.isPending}
              onPress={() => navigation.popTo('Settings')}
            />
          </Footer>
        </>
      ) : (
        <Reauthentication
          icon={KeyIcon}
          color="amber"
          message={t('account.reauthenticateMessage')}
          onVerified={setSignIn}
        />
      )}
    </Screen>
  );
}
