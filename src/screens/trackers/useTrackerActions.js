import {useNavigation} from '@react-navigation/native';
import ArchiveBoxIcon from 'react-native-heroicons/outline/esm/ArchiveBoxIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {showToast, showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteTracker, updateTracker} from '../../services/trackers.js';

/** Returns `restoreTracker`, and `openMenu`, which offers to archive or delete `tracker` and then leaves the screen. */
export function useTrackerActions({id, name, archived}) {
  const navigation = useNavigation();
  const session = useSession();
  const {askConfirmation, showMenu} = useOverlays();
  const setArchived = isArchived => updateTracker(session, id, {archived: isArchived});

  function archiveTracker() {
    navigation.goBack();
    setArchived(true);
    showUndoToast(t('trackers.archive.archived', {name}), () => setArchived(false));
  }

  function restoreTracker() {
    setArchived(false);
    showToast(t('trackers.archive.restored', {name}));
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('trackers.delete.title', {name}),
      message: t('trackers.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      deleteTracker(session, id);
      showToast(t('trackers.delete.deleted', {name}));
    }
  }

  function openMenu() {
    showMenu({
      title: name,
      options: [
        !archived && {
          icon: ArchiveBoxIcon,
          label: t('trackers.archive.action'),
          subtitle: t('trackers.archive.actionHint'),
          onPress: archiveTracker,
        },
        {
          icon: TrashIcon,
          label: t('trackers.delete.action'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return {openMenu, restoreTracker};
}
