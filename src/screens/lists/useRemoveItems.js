import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {removeListItems} from '../../services/listItems.js';

/** Returns a function that removes items from `list` and offers Undo. */
export function useRemoveItems(list) {
  const session = useSession();
  return items =>
    showUndoToast(
      t('lists.itemsDeleted', {count: items.length}),
      removeListItems(session, list, items),
    );
}
