import {useSelector} from 'react-redux';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {selectLastMessage} from '../../store/messages.js';

/** Returns the last message of `circleId` as one line, such as "Jonas: See you there", or null if there is none. */
export function useLastMessageSummary(circleId) {
  const message = useSelector(state => selectLastMessage(state, circleId));
  const {getLabel} = useMemberNames(circleId);
  if (!message) {
    return null;
  }
  const name = getLabel(message.senderId);
  return message.mediaKey
    ? t('chat.sentPhoto', {name})
    : `${name}: ${message.text.replace(/\s+/g, ' ')}`;
}
