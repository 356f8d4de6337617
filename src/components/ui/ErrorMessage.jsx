import ExclamationCircleSolidIcon from 'react-native-heroicons/solid/esm/ExclamationCircleIcon.js';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import InlineMessage from './InlineMessage.jsx';

/** Shows and announces `message`. It renders nothing without one. */
export default function ErrorMessage({message, style}) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <InlineMessage role="alert" icon={ExclamationCircleSolidIcon} color="danger" style={style}>
      {message}
    </InlineMessage>
  );
}
