import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions, View} from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import RectangleStackIcon from 'react-native-heroicons/outline/esm/RectangleStackIcon.js';
import {useSelector} from 'react-redux';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import StoredImage, {ImageFrame} from '../../components/media/StoredImage.jsx';
import ArchIcon from '../../components/ui/ArchIcon.jsx';
import Icon from '../../components/ui/Icon.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import {selectAlbumItems, selectCoverItem} from '../../store/albums.js';
import {radii, spacing} from '../../theme.js';

export const KIND_ICONS = {album: PhotoIcon, collection: RectangleStackIcon};

/** In a narrower card the chip always goes below the count, so that neighbouring cards line up. */
const MIN_SINGLE_LINE_WIDTH = 165;

export default function AlbumCard({album, width}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const coverItem = useSelector(state => selectCoverItem(state, album));
  const itemCount = useSelector(state => selectAlbumItems(state, album.id).length);
  const isNarrow = width < MIN_SINGLE_LINE_WIDTH * useWindowDimensions().fontScale;
  const coverStyle = [styles.cover, {height: width * 0.92}];

  return (
    <Touchable
      style={[styles.card, {width}]}
      onPress={() => navigation.navigate('AlbumDetail', {albumId: album.id})}>
      {coverItem ? (
        <StoredImage collection="mediaItems" record={coverItem} style={coverStyle} />
      ) : (
        <ImageFrame style={coverStyle}>
          <ArchIcon icon={KIND_ICONS[album.kind]} color="private" width={56} />
        </ImageFrame>
      )}
      <Text variant="bodyStrong" numberOfLines={2}>
        {album.title}
      </Text>
      <View style={[styles.details, isNarrow && styles.stackedDetails]}>
        <Text variant="caption" color="textMuted">
          {t('albums.photoCount', {count: itemCount})}
        </Text>
        <VisibilityChip circleId={album.circleId} />
      </View>
      {album.kind === 'collection' && (
        <View role="img" aria-label={t('albums.collection.name')} style={styles.kindBadge}>
          <Icon icon={KIND_ICONS.collection} size={16} color="onHeader" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: spacing.xs, paddingBottom: spacing.xs},
  cover: {marginBottom: spacing.xs, borderRadius: radii.card},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
  },
  stackedDetails: {flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start'},
  kindBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
}));
