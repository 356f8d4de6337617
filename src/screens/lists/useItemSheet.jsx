import {useCallback} from 'react';
import {MAX_LIST_ITEM_LENGTH} from '../../../functions/shared/limits.js';
import {showErrorToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {findItemsError} from '../../domain/listInput.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {updateListItem} from '../../services/listItems.js';
import {selectListItem} from '../../store/lists.js';
import {selectLocalValue} from '../../store/localValues.js';
import ItemSheet from './ItemSheet.jsx';

/** Blank text leaves the item as it was. Text that is too long stays a draft, for the next time the sheet opens. */
function saveTextDraft(session, itemId, draftKey) {
  const state = session.store.getState();
  const item = selectListItem(state, itemId);
  const text = selectLocalValue(state, draftKey)?.trim();
  if (item && text) {
    if (findItemsError([{text}])) {
      showErrorToast(t('lists.editNotSaved', {max: MAX_LIST_ITEM_LENGTH}));
      return;
    }
    updateListItem(session, item, {text});
  }
  session.setLocalValue(draftKey, null);
}

/** Returns a function that opens an item's sheet, and saves the edited text however the sheet closes. */
export function useItemSheet() {
  const session = useSession();
  const {showOverlay} = useOverlays();
  return useCallback(
    async item => {
      const draftKey = `itemDraft/${item.id}`;
      await showOverlay(close => (
        <ItemSheet itemId={item.id} draftKey={draftKey} onClose={close} />
      ));
      saveTextDraft(session, item.id, draftKey);
    },
    [session, showOverlay],
  );
}
