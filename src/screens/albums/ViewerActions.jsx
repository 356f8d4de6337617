import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/esm/PencilIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import Button from '../../components/ui/Button.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {deleteMediaItems} from '../../services/albums.js';
import {spacing} from '../../theme.js';
import {useDeleteMessage} from '../chat/useDeleteMessage.js';
import {useShareImages} from './useShareImages.jsx';

/** What the user can do with an image of their own. `onDelete` is called just before `record` is deleted. */
export default function ViewerActions({collection, record, canEditCaption, onDelete}) {
  const navigation = useNavigation();
  const session = useSession();
  const shareImages = useShareImages();
  const confirmMessageDeletion = useDeleteMessage();

  function deleteItem() {
    onDelete();
    showUndoToast(t('albums.photosDeleted', {count: 1}), deleteMediaItems(session, [record]));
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
        onPress={
          collection === 'messages' ? () => confirmMessageDeletion(record, onDelete) : deleteItem
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  shareButton: {flex: 1},
});
