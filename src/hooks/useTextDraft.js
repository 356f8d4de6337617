import {useSelector} from 'react-redux';
import {showErrorToast} from '../components/ui/toasts.js';
import {MAX_INPUT_LENGTH} from '../config/textInput.js';
import {useSession} from '../context/session.js';
import {selectLocalValue} from '../store/localValues.js';

/**
 * Returns `[text, setText]` for unsaved text, which starts as null and is kept on this device under `key`. A paste past
 * `MAX_INPUT_LENGTH` is refused with `refusalMessage`.
 */
export function useTextDraft(key, refusalMessage) {
  const session = useSession();
  const text = useSelector(state => selectLocalValue(state, key));

  function setText(nextText) {
    if (nextText?.length > MAX_INPUT_LENGTH) {
      showErrorToast(refusalMessage);
    } else {
      session.setLocalValue(key, nextText);
    }
  }

  return [text, setText];
}
