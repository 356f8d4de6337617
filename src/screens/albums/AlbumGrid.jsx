import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ListContent from '../../components/ui/ListContent.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {selectAlbums} from '../../store/albums.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import AlbumCard from './AlbumCard.jsx';
import {useColumnWidth} from './useColumnWidth.js';

const LAYOUT = {columnCount: 2, gap: spacing.md};

/** The covers of the albums of `circleId`, or of all albums without it. */
export default function AlbumGrid({circleId, header, emptyState}) {
  const albums = useSelector(state => selectAlbums(state, circleId));
  const isLoading = useSelector(state => selectIsLoading(state, 'albums', circleId));
  const width = useColumnWidth(LAYOUT);
  return (
    <ListContent
      data={albums}
      numColumns={LAYOUT.columnCount}
      initialNumToRender={4}
      windowSize={3}
      columnWrapperStyle={styles.row}
      renderItem={({item}) => <AlbumCard album={item} width={width} />}
      ListHeaderComponent={header}
      ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  row: {gap: LAYOUT.gap},
});
