import {useSelector} from 'react-redux';
import {MAX_LIST_ITEM_LENGTH} from '../../../functions/shared/limits.js';
import {showErrorToast} from '../../components/ui/toasts.js';
import {MAX_INPUT_LENGTH} from '../../config/textInput.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {selectLocalValue} from '../../store/localValues.js';

/** Returns `[text, setText]` for unsaved item text, which is kept on this device under `key`. It starts as null. */
export function useTextDraft(key) {
  const session = useSession();
  const text = useSelector(state => selectLocalValue(state, key));

  function setText(nextText) {
    if (nextText?.length > MAX_INPUT_LENGTH) {
      showErrorToast(t('lists.pasteRefused', {max: MAX_LIST_ITEM_LENGTH}));
    } else {
      session.setLocalValue(key, nextText);
    }
  }

  return [text, setText];
}
