import {useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {t} from '../../locales/i18n.js';
import {selectSiblingImages} from '../../store/albums.js';
import ImagePager from './ImagePager.jsx';
import ViewerControls from './ViewerControls.jsx';

/** Shows the media item or message `id` full screen, among the other images of its album or chat. */
export default function ImageViewerScreen({navigation, route}) {
  const {collection} = route.params;
  const {width, height} = useWindowDimensions();
  const [currentId, setCurrentId] = useState(route.params.id);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const records = useSelector(state => selectSiblingImages(state, collection, currentId));
  const orderKey = useMemo(() => records.map(({id}) => id).join(), [records]);
  const index = records.findIndex(({id}) => id === currentId);

  // From iOS 26 a swipe anywhere goes back by default, which competes with panning a zoomed image.
  useEffect(() => {
    navigation.setOptions({fullScreenGestureEnabled: false});
  }, [navigation]);

  function showNeighbor() {
    const neighbor = records[index + 1] ?? records[index - 1];
    if (neighbor) {
      setCurrentId(neighbor.id);
    } else {
      navigation.goBack();
    }
  }

  if (index === -1) {
    return <UnavailableScreen headerTitle={t('viewer.title')} />;
  }
  return (
    <Screen background="black">
      <ImagePager
        key={`${width} ${orderKey}`}
        collection={collection}
        records={records}
        index={index}
        viewport={{width, height}}
        onRecordChange={({id}) => setCurrentId(id)}
        onTap={() => setAreControlsVisible(isVisible => !isVisible)}
      />
      {areControlsVisible && (
        <ViewerControls
          collection={collection}
          record={records[index]}
          title={t('viewer.position', {position: index + 1, total: records.length})}
          onDelete={showNeighbor}
        />
      )}
    </Screen>
  );
}
