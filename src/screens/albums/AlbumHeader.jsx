import {useNavigation} from '@react-navigation/native';
import ArrowsUpDownIcon from 'react-native-heroicons/outline/esm/ArrowsUpDownIcon.js';
import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/esm/EllipsisHorizontalIcon.js';
import PencilIcon from 'react-native-heroicons/outline/esm/PencilIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {useSelector} from 'react-redux';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {deleteAlbum} from '../../services/albums.js';
import {selectHasOtherMembersItems} from '../../store/albums.js';

export default function AlbumHeader({album, grid, isWritable, onAddImages}) {
  const navigation = useNavigation();
  const session = useSession();
  const {askConfirmation, showMenu} = useOverlays();
  const {getName} = useMemberNames(album.circleId);
  const hasOtherMembersItems = useSelector(state => selectHasOtherMembersItems(state, album.id));
  const isOwner = album.ownerId === session.userId;
  const {kind, title} = album;

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('albums.deleteTitle', {title}),
      message: t(hasOtherMembersItems ? 'albums.deleteSharedMessage' : 'albums.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      showUndoToast(t(`albums.${kind}.deleted`), deleteAlbum(session, album));
    }
  }

  const options = [
    grid.hasOwnItems && {
      icon: CheckCircleIcon,
      label: t('albums.select'),
      onPress: () => grid.setMode('select'),
    },
    grid.hasOwnItems &&
      isWritable &&
      kind === 'collection' && {
        icon: ArrowsUpDownIcon,
        label: t('albums.arrange'),
        onPress: () => grid.setMode('arrange'),
      },
    isOwner &&
      isWritable && {
        icon: PencilIcon,
        label: t(`albums.${kind}.editTitle`),
        subtitle: t('albums.editHint'),
        onPress: () => navigation.navigate('AlbumForm', {albumId: album.id}),
      },
    isOwner && {
      icon: TrashIcon,
      label: t(`albums.${kind}.delete`),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <Header
      title={title}
      subtitle={
        isOwner ? t(`albums.${kind}.name`) : t('albums.startedBy', {name: getName(album.ownerId)})
      }
      leading={<BackButton />}
      actions={
        <>
          {options.some(Boolean) && (
            <IconButton
              icon={EllipsisHorizontalIcon}
              label={t('common.moreOptions')}
              onPress={() => showMenu({title, options})}
            />
          )}
          {isWritable && (
            <IconButton
              icon={PlusIcon}
              label={t('albums.addPhotos')}
              color="onAccent"
              background="accent"
              onPress={onAddImages}
            />
          )}
        </>
      }
    />
  );
}
