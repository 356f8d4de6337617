import {useState} from 'react';
import {ActivityIndicator, FlatList, Image, StyleSheet} from 'react-native';
import {useStoredImage} from '../../components/media/useStoredImage.js';
import {useColors} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import ZoomView from './ZoomView.jsx';

/** Shows the thumbnail until the full image has been drawn. */
function ProgressiveImage({collection, record}) {
  const colors = useColors();
  const thumbnail = useStoredImage({collection, record, size: 'thumbnail'});
  const full = useStoredImage({collection, record, size: 'full'});
  const [isFullDrawn, setIsFullDrawn] = useState(false);
  const imageProps = {resizeMode: 'contain', fadeDuration: 0, style: StyleSheet.absoluteFill};
  return (
    <>
      {thumbnail.uri && !isFullDrawn && <Image source={{uri: thumbnail.uri}} {...imageProps} />}
      {full.uri && (
        <Image
          source={{uri: full.uri}}
          // Android would otherwise decode only as many pixels as the unzoomed view has.
          resizeMethod="scale"
          testID={`full-image-${record.id}`}
          onLoad={() => setIsFullDrawn(true)}
          {...imageProps}
        />
      )}
      {!full.uri && !full.hasFailed && <ActivityIndicator aria-hidden color={colors.onHeader} />}
    </>
  );
}

/** Swipes between `records`, starting at `index`. Give it a new `key` when their order or `viewport` changes. */
export default function ImagePager({collection, records, index, viewport, onRecordChange, onTap}) {
  const [initialIndex] = useState(index);
  const [isZoomed, setIsZoomed] = useState(false);
  const {width} = viewport;

  function handleScroll({nativeEvent}) {
    const record = records[Math.round(nativeEvent.contentOffset.x / width)];
    if (record) {
      onRecordChange(record);
    }
  }

  function renderPage({item, index: pageIndex}) {
    return (
      <ZoomView
        image={item}
        viewport={viewport}
        label={t('albums.photoLabel', {position: pageIndex + 1, total: records.length})}
        isZoomed={isZoomed}
        onZoomedChange={setIsZoomed}
        onTap={onTap}>
        <ProgressiveImage collection={collection} record={item} />
      </ZoomView>
    );
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      testID="image-pager"
      data={records}
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, pageIndex) => ({
        length: width,
        offset: width * pageIndex,
        index: pageIndex,
      })}
      renderItem={renderPage}
      onScroll={handleScroll}
    />
  );
}
