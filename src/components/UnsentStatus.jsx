import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import {useSelector} from 'react-redux';
import {t} from '../locales/i18n.js';
import {selectIsOffline} from '../store/syncStatus.js';
import InlineMessage from './ui/InlineMessage.jsx';

/** Says that a change to `record` has not reached the server. It renders nothing otherwise. */
export default function UnsentStatus({record}) {
  const isOffline = useSelector(selectIsOffline);
  if (!record.isUnsent) {
    return null;
  }
  return (
    <InlineMessage icon={ClockIcon} color={isOffline ? 'amber' : 'textMuted'}>
      {t(isOffline ? 'sync.waiting' : 'sync.sending')}
    </InlineMessage>
  );
}
