import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import Footer from '../../components/ui/Footer.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import {
  canHaveValidCode,
  isProviderLinked,
  reauthenticateWithCode,
  reauthenticateWithProvider,
  requestSignInCode,
} from '../../services/signIn.js';
import {selectProfile} from '../../store/users.js';
import CodeForm from './CodeForm.jsx';
import ProviderSignInButton from './ProviderSignInButton.jsx';

function maskEmail(email) {
  return `${email[0]}•••${email.slice(email.lastIndexOf('@'))}`;
}

/**
 * The body of a screen on which the signed-in user signs in again, by code or through their provider. It then calls
 * `onVerified({authorizationCode})`. Only Apple gives an `authorizationCode`.
 */
export default function Reauthentication({isEmailMasked, onVerified, ...introProps}) {
  const session = useSession();
  const platform = usePlatform();
  const {timeZone} = useRegion();
  const email = useSelector(state => selectProfile(state)?.email);
  const [hasCode, setHasCode] = useState(false);
  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(platform.firebase, email),
    onSuccess: () => setHasCode(true),
  });

  async function handleCode(code) {
    await reauthenticateWithCode(session, {email, code, timeZone});
    onVerified({});
  }

  async function handleCredential({credential, authorizationCode}) {
    await reauthenticateWithProvider(session, credential);
    onVerified({authorizationCode});
  }

  if (hasCode) {
    return (
      <CodeForm
        email={email}
        displayedEmail={isEmailMasked ? maskEmail(email) : email}
        onSubmit={handleCode}
      />
    );
  }
  return (
    <>
      <ScrollContent>
        <EmptyState title={t('auth.reauthenticateTitle')} {...introProps} />
      </ScrollContent>
      <Footer>
        <ErrorMessage message={codeRequest.error && formatError(codeRequest.error)} />
        <Button
          label={t('auth.sendCode')}
          isBusy={codeRequest.isPending}
          disabled={!email}
          onPress={() => codeRequest.mutate()}
        />
        {canHaveValidCode(codeRequest.error) && (
          <Button label={t('auth.haveCode')} variant="secondary" onPress={() => setHasCode(true)} />
        )}
        {isProviderLinked(platform) && <ProviderSignInButton onCredential={handleCredential} />}
      </Footer>
    </>
  );
}
