import {useNavigation} from '@react-navigation/native';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import PencilIcon from 'react-native-heroicons/outline/esm/PencilIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {resetList} from '../../services/listItems.js';
import {deleteList} from '../../services/lists.js';
import {selectItemSections, selectListItems} from '../../store/lists.js';
import {useOwnership} from '../library/useOwnership.js';
import {useRemoveItems} from './useRemoveItems.js';

/** Returns a function that opens the menu of `list`. */
export function useListMenu(list) {
  const session = useSession();
  const navigation = useNavigation();
  const {askConfirmation, showMenu} = useOverlays();
  const {isOwn, isInFormerCircle} = useOwnership(list);
  const removeItems = useRemoveItems(list);
  // Another member can untick an item while the menu is open.
  const getDoneItems = () => selectItemSections(session.store.getState(), list.id).doneItems;

  async function handleDelete() {
    const items = selectListItems(session.store.getState(), list.id);
    const hasOnlyOwnItems =
      !isInFormerCircle && items.every(item => item.userId === session.userId);
    const isConfirmed =
      hasOnlyOwnItems ||
      (await askConfirmation({
        title: t('lists.deleteTitle'),
        message: t('lists.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.goBack();
      showUndoToast(t('lists.deleted'), deleteList(session, list));
    }
  }

  return function showListMenu() {
    const canChangeDoneItems = !isInFormerCircle && getDoneItems().length > 0;
    showMenu({
      title: list.title,
      options: [
        isOwn &&
          !isInFormerCircle && {
            icon: PencilIcon,
            label: t('lists.renameOrShare'),
            onPress: () => navigation.navigate('ListForm', {listId: list.id}),
          },
        canChangeDoneItems && {
          icon: ArrowPathIcon,
          label: t('lists.reset'),
          onPress: () => showUndoToast(t('lists.wasReset'), resetList(session, list)),
        },
        canChangeDoneItems && {
          icon: CheckCircleIcon,
          label: t('lists.clearDone'),
          onPress: () => removeItems(getDoneItems()),
        },
        {
          icon: DocumentDuplicateIcon,
          label: t('lists.duplicate'),
          onPress: () => navigation.navigate('ListForm', {listId: list.id, isDuplicate: true}),
        },
        isOwn && {
          icon: TrashIcon,
          label: t('lists.delete'),
          isDestructive: true,
          onPress: handleDelete,
        },
      ],
    });
  };
}
