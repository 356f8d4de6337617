import {useNavigation} from '@react-navigation/native';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import {t} from '../../locales/i18n.js';
import {selectUploads} from '../../store/uploads.js';
import AlbumGrid from './AlbumGrid.jsx';
import UploadSummary from './UploadSummary.jsx';

export default function AlbumsPane() {
  const navigation = useNavigation();
  const uploads = useSelector(selectUploads);
  return (
    <AlbumGrid
      header={<UploadSummary uploads={uploads} />}
      emptyState={
        <EmptyState
          icon={PhotoIcon}
          color="blue"
          title={t('albums.emptyTitle')}
          message={t('albums.emptyMessage')}
          actionLabel={t('albums.album.create')}
          onAction={() => navigation.navigate('AlbumForm')}
        />
      }
    />
  );
}
