import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/esm/PencilIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import Button from '../../components/ui/Button.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteMediaItems} from '../../services/albums.js';
import {deleteMessage} from '../../services/messages.js';
import {spacing} from '../../theme.js';
import {useShareImages} from './useShareImages.jsx';

/** What the user can do with an image of their own. `onDelete` is called just before `record` is deleted. */
export default function ViewerActions({collection, record, canEditCaption, onDelete}) {
  const navigation = useNavigation();
  const session = useSession();
  const shareImages = useShareImages();
  const {askConfirmation} = useOverlays();

  function deleteItem() {
    onDelete();
    showUndoToast(t('albums.photosDeleted', {count: 1}), deleteMediaItems(session, [record]));
  }

  async function confirmMessageDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('viewer.deleteMessageTitle'),
      message: t('viewer.deleteMessageText'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
      deleteMessage(session, record.id);
    }
  }

  return (
    <View style={styles.actions}>
      <Button
        isCompact
        variant="header"
        icon={UsersIcon}
        label={t('viewer.share')}
        style={styles.shareButton}
        onPress={() => shareImages(collection, [record])}
      />
      {canEditCaption && (
        <IconButton
          icon={PencilIcon}
          label={t(record.caption ? 'viewer.editCaption' : 'viewer.addCaption')}
          onPress={() => navigation.navigate('CaptionForm', {itemId: record.id})}
        />
      )}
      <IconButton
        icon={TrashIcon}
        label={t('common.delete')}
        onPress={collection === 'messages' ? confirmMessageDeletion : deleteItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  shareButton: {flex: 1},
});
