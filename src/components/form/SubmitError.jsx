import {useFormikContext} from 'formik';
import {useEffect, useState} from 'react';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import {getErrorReason} from '../../utils/errors.js';
import ErrorMessage from '../ui/ErrorMessage.jsx';
import InlineMessage from '../ui/InlineMessage.jsx';

/** Shows why the form's last submission failed. After a connection failure, it submits again on reconnect. */
export default function SubmitError() {
  const {connectivity} = usePlatform();
  const {status: error, submitForm} = useFormikContext();
  const [isOffline, setIsOffline] = useState(false);
  const isConnectionError = Boolean(error) && getErrorReason(error) === 'no-connection';

  useEffect(() => {
    if (!isConnectionError) {
      return undefined;
    }
    let wasConnected = true;
    return connectivity.subscribe(isConnected => {
      if (isConnected && !wasConnected) {
        submitForm();
      }
      wasConnected = isConnected;
      setIsOffline(!isConnected);
    });
  }, [connectivity, isConnectionError, submitForm]);

  if (isConnectionError && isOffline) {
    return (
      <InlineMessage role="alert" icon={ClockIcon} color="amber">
        {t('sync.waiting')}
      </InlineMessage>
    );
  }
  return <ErrorMessage message={error && formatError(error)} />;
}
