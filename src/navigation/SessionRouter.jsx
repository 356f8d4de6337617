import {useEffect, useState} from 'react';
import FailureScreen from '../components/ui/FailureScreen.jsx';
import LaunchScreen from '../components/ui/LaunchScreen.jsx';
import {showErrorToast} from '../components/ui/toasts.js';
import {usePlatform} from '../context/platform.js';
import {t} from '../locales/i18n.js';
import {formatRefusalReason} from '../locales/phrases.js';
import {watchSession} from '../services/sessionLifecycle.js';
import SignedInRoot from './SignedInRoot.jsx';
import SignedOutRoot from './SignedOutRoot.jsx';

function showSyncNotice({type, reason, hasRefusedText}) {
  const cause = type === 'refused' ? formatRefusalReason(reason) : t(`sync.${type}`);
  showErrorToast(hasRefusedText ? t('home.refused.notice', {cause}) : cause);
}

export default function SessionRouter() {
  const platform = usePlatform();
  const [{status, session}, setState] = useState({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () => watchSession({platform, onStateChange: setState, onNotice: showSyncNotice}),
    [platform, attemptCount],
  );

  switch (status) {
    case 'signedIn':
      return <SignedInRoot key={session.userId} session={session} />;
    case 'signedOut':
      return <SignedOutRoot />;
    case 'failed':
      return (
        <FailureScreen
          title={t('failure.storageTitle')}
          message={t('failure.storageMessage')}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      );
    default:
      return <LaunchScreen />;
  }
}
