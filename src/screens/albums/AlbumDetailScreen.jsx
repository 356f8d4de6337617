import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import Text from '../../components/ui/Text.jsx';
import {useSession} from '../../context/session.js';
import {useAddImages} from '../../hooks/useAddImages.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {setAlbumCircle} from '../../services/albums.js';
import {
  selectAlbumItems,
  selectAreAlbumItemsLoading,
  selectHasOtherMembersItems,
  selectIsAlbumWritable,
} from '../../store/albums.js';
import {selectAlbumUploads} from '../../store/uploads.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';
import SharingBanner from '../library/SharingBanner.jsx';
import {KIND_ICONS} from './AlbumCard.jsx';
import AlbumHeader from './AlbumHeader.jsx';
import GridModeHeader from './GridModeHeader.jsx';
import ImageGrid from './ImageGrid.jsx';
import SelectionFooter from './SelectionFooter.jsx';
import UploadSummary from './UploadSummary.jsx';
import {useGridMode} from './useGridMode.js';

function AlbumDetail({album}) {
  const session = useSession();
  const circle = useRecord('circles', album.circleId);
  const addImages = useAddImages();
  const items = useSelector(state => selectAlbumItems(state, album.id));
  const uploads = useSelector(state => selectAlbumUploads(state, album.id));
  const isWritable = useSelector(state => selectIsAlbumWritable(state, album.id));
  const isLoading = useSelector(state => selectAreAlbumItemsLoading(state, album));
  const hasOtherMembersItems = useSelector(state => selectHasOtherMembersItems(state, album.id));
  const grid = useGridMode(items);
  // An album shows its latest image first, and shared copies must arrive oldest first.
  const selectedItems =
    album.kind === 'album' ? grid.selectedItems.toReversed() : grid.selectedItems;
  const handleAddImages = () => addImages({albumId: album.id});

  const summary = (
    <>
      <View style={styles.summary}>
        <VisibilityChip circleId={album.circleId} style={styles.chip} />
        {grid.mode === 'select' ? (
          <Button
            isCompact
            variant="plain"
            label={t(hasOtherMembersItems ? 'albums.selectAllOwn' : 'albums.selectAll')}
            onPress={grid.selectAll}
          />
        ) : (
          items.length > 0 && (
            <Text variant="captionStrong" color="textMuted">
              {t('albums.photoCount', {count: items.length})}
            </Text>
          )
        )}
      </View>
      <SharingBanner
        record={album}
        style={styles.banner}
        onMakePrivate={() => setAlbumCircle(session, album, null)}
      />
      <UploadSummary uploads={uploads} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={KIND_ICONS[album.kind]}
      color={circle?.color ?? 'blue'}
      title={t('albums.noPhotos')}
      message={t(isWritable ? `albums.${album.kind}.emptyMessage` : 'visibility.formerCircleHint')}
      actionLabel={t('albums.addPhotos')}
      onAction={isWritable && handleAddImages}
    />
  );

  return (
    <Screen>
      {grid.mode === 'browse' ? (
        <AlbumHeader
          album={album}
          grid={grid}
          isWritable={isWritable}
          onAddImages={handleAddImages}
        />
      ) : (
        <GridModeHeader album={album} grid={grid} />
      )}
      <ImageGrid
        album={album}
        items={items}
        uploads={uploads}
        getTileProps={grid.getTileProps}
        contentContainerStyle={styles.content}
        ListHeaderComponent={summary}
        ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
      />
      {grid.mode === 'select' && (
        <SelectionFooter items={selectedItems} onDone={() => grid.setMode('browse')} />
      )}
    </Screen>
  );
}

export default function AlbumDetailScreen({route}) {
  const album = useRecord('albums', route.params.albumId);
  return album ? (
    <AlbumDetail album={album} />
  ) : (
    <UnavailableScreen headerTitle={t('albums.album.name')} />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.xs},
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  chip: {alignSelf: 'center', flexShrink: 1},
  banner: {marginBottom: spacing.md},
});
