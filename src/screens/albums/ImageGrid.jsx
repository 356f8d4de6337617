import {useMemo} from 'react';
import UploadPreview from '../../components/media/UploadPreview.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import {t} from '../../locales/i18n.js';
import {radii, spacing} from '../../theme.js';
import ImageTile from './ImageTile.jsx';
import {useColumnWidth} from './useColumnWidth.js';

const LAYOUTS = {
  album: {columnCount: 3, gap: spacing.xs, borderRadius: radii.small},
  collection: {columnCount: 2, gap: spacing.md, borderRadius: radii.control},
};

/** The `items` and `uploads` of `album`. `getTileProps(item)` returns the props that make a tile interactive. */
export default function ImageGrid({album, items, uploads, getTileProps, ...listProps}) {
  const {columnCount, gap, borderRadius} = LAYOUTS[album.kind];
  const width = useColumnWidth({columnCount, gap});
  const imageStyle = {width, height: width, borderRadius};
  const isCollection = album.kind === 'collection';
  // An upload already has the position that its image will take.
  const tiles = useMemo(
    () => (isCollection ? [...items, ...uploads] : [...uploads.toReversed(), ...items]),
    [isCollection, items, uploads],
  );
  const firstItemIndex = isCollection ? 0 : uploads.length;

  function renderTile({item, index}) {
    if (uploads.includes(item)) {
      return <UploadPreview upload={item} style={imageStyle} />;
    }
    const position = t('albums.photoLabel', {
      position: index - firstItemIndex + 1,
      total: items.length,
    });
    return (
      <ImageTile
        item={item}
        caption={isCollection && item.caption}
        imageStyle={imageStyle}
        aria-label={[position, item.caption].filter(Boolean).join(', ')}
        {...getTileProps(item)}
      />
    );
  }

  return (
    <ListContent
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      data={tiles}
      numColumns={columnCount}
      initialNumToRender={6}
      windowSize={3}
      columnWrapperStyle={{gap, paddingBottom: gap}}
      ItemSeparatorComponent={null}
      renderItem={renderTile}
      {...listProps}
    />
  );
}
