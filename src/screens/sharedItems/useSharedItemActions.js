import {useNavigation} from '@react-navigation/native';
import ArrowUpRightIcon from 'react-native-heroicons/outline/esm/ArrowUpRightIcon.js';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {OWNER_FIELDS} from '../../../functions/shared/collections.js';
import {showToast, showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteSharedItem, setSharedItemCircle} from '../../services/sharedItems.js';
import {selectChildren} from '../../store/sharedItems.js';
import {CHILD_COLLECTIONS, getItemTitle} from './sharedItemPresentation.js';

const DETAIL_ROUTES = {
  albums: {name: 'AlbumDetail', idParameter: 'albumId'},
  events: {name: 'EventDetail', idParameter: 'eventId'},
  lists: {name: 'ListDetail', idParameter: 'listId'},
  notes: {name: 'NoteEditor', idParameter: 'noteId'},
};

function hasOtherMembersChildren({store, userId}, {collection, record}) {
  const childCollection = CHILD_COLLECTIONS[collection];
  return (
    Boolean(childCollection) &&
    selectChildren(store.getState(), childCollection, record.id).some(
      child => child[OWNER_FIELDS[childCollection]] !== userId,
    )
  );
}

/** Returns what the user can do with a shared item of `circle`. */
export function useSharedItemActions(circle) {
  const session = useSession();
  const navigation = useNavigation();
  const {askConfirmation, showMenu} = useOverlays();

  /** Asks first if `action` can affect what others added, which a former member cannot see. */
  async function confirmAction(item, action) {
    const canAffectOthers = circle.isFormer
      ? item.collection in CHILD_COLLECTIONS
      : hasOtherMembersChildren(session, item);
    return (
      !canAffectOthers ||
      askConfirmation({
        title: t(`sharedItems.${action}.title`, {title: getItemTitle(item)}),
        message: t(`sharedItems.${action}.${item.collection}`),
        confirmLabel: t(`sharedItems.${action}.label`),
        isDestructive: action === 'delete',
      })
    );
  }

  function openItem({collection, record}) {
    const {name, idParameter} = DETAIL_ROUTES[collection];
    navigation.navigate(name, {[idParameter]: record.id});
  }

  async function unshareItem(item) {
    if (!(await confirmAction(item, 'unshare'))) {
      return;
    }
    const canUndo = !circle.isFormer && !hasOtherMembersChildren(session, item);
    setSharedItemCircle(session, item, null);
    if (canUndo) {
      showUndoToast(t('sharedItems.unshare.done'), () =>
        setSharedItemCircle(session, item, circle.id),
      );
    } else {
      showToast(t('sharedItems.unshare.done'));
    }
  }

  async function deleteItem(item) {
    if (await confirmAction(item, 'delete')) {
      showUndoToast(t('sharedItems.delete.done'), deleteSharedItem(session, item));
    }
  }

  function showItemMenu(item) {
    showMenu({
      title: getItemTitle(item),
      options: [
        {icon: ArrowUpRightIcon, label: t('sharedItems.open'), onPress: () => openItem(item)},
        {
          icon: LockClosedIcon,
          label: t('sharedItems.unshare.label'),
          onPress: () => unshareItem(item),
        },
        {
          icon: TrashIcon,
          label: t('sharedItems.delete.label'),
          isDestructive: true,
          onPress: () => deleteItem(item),
        },
      ],
    });
  }

  return {openItem, unshareItem, deleteItem, showItemMenu};
}
