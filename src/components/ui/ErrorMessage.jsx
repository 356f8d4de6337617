import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import ExclamationCircleSolidIcon from 'react-native-heroicons/solid/esm/ExclamationCircleIcon.js';
import InlineMessage from './InlineMessage.jsx';

/** Shows and announces `message`. It renders nothing without one. */
export default function ErrorMessage({message, style}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <InlineMessage role="alert" icon={ExclamationCircleSolidIcon} color="danger" style={style}>
      {message}
    </InlineMessage>
  );
}
