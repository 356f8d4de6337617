import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../../../functions/shared/dates.js';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {getRemainingPinDelayMs} from '../../domain/appLock.js';
import {t} from '../../locales/i18n.js';
import {formatDuration} from '../../locales/phrases.js';
import {readPinFailures, verifyPin} from '../../services/appLock.js';
import PinInput from './PinInput.jsx';

const DELAY_REFRESH_MS = 1_000;

function useRemainingDelayMs(failures) {
  const [nowMs, setNowMs] = useState(Date.now);
  const delayMs = failures ? getRemainingPinDelayMs(failures, nowMs) : 0;
  const isDelayed = delayMs > 0;

  useEffect(() => {
    if (!isDelayed) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), DELAY_REFRESH_MS);
    return () => clearInterval(timer);
  }, [isDelayed]);

  return delayMs;
}

function formatDelay(delayMs) {
  if (delayMs === Infinity) {
    return t('lock.attemptsExhausted');
  }
  return delayMs < MINUTE_MS
    ? t('lock.shortDelay')
    : t('lock.delay', {duration: formatDuration(Math.ceil(delayMs / MINUTE_MS))});
}

/** Asks for this phone's PIN, with growing delays after wrong ones. Other props go to `PinInput`. */
export default function PinVerification({onVerified, ...inputProps}) {
  const session = useSession();
  const platform = usePlatform();
  const [failures, setFailures] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const delayMs = useRemainingDelayMs(failures);

  useEffect(() => {
    readPinFailures(session, platform).then(setFailures, () =>
      setErrorMessage(t('lock.readFailed')),
    );
  }, [platform, session]);

  async function handleComplete(pin) {
    setErrorMessage(null);
    try {
      const result = await verifyPin(session, platform, pin);
      setFailures(result.failures);
      if (result.isCorrect) {
        onVerified();
      } else {
        setErrorMessage(t('lock.wrongPin'));
      }
    } catch {
      setErrorMessage(t('lock.readFailed'));
    }
  }

  return (
    <PinInput
      {...inputProps}
      disabled={delayMs > 0}
      errorMessage={delayMs > 0 ? formatDelay(delayMs) : errorMessage}
      onComplete={handleComplete}
    />
  );
}
