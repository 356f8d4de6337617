import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import {useSelector} from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectAlbums} from '../../store/albums.js';
import {spacing} from '../../theme.js';
import AlbumGrid from './AlbumGrid.jsx';

export default function CircleAlbumsTab({circleId}) {
  const navigation = useNavigation();
  const circle = useRecord('circles', circleId);
  const hasAlbums = useSelector(state => selectAlbums(state, circleId).length > 0);
  const openAlbumForm = () => navigation.navigate('AlbumForm', {circleId});
  return (
    <AlbumGrid
      circleId={circleId}
      header={
        hasAlbums && (
          <Button
            icon={PlusIcon}
            label={t('albums.newShared')}
            style={styles.createButton}
            onPress={openAlbumForm}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={PhotoIcon}
          color={circle?.color}
          title={t('albums.circleEmptyTitle')}
          message={t('albums.circleEmptyMessage')}
          actionLabel={t('albums.newShared')}
          onAction={openAlbumForm}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  createButton: {marginBottom: spacing.lg},
});
