import {View} from 'react-native';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/esm/ChatBubbleLeftRightIcon.js';
import {useSelector} from 'react-redux';
import IconTile from '../../components/ui/IconTile.jsx';
import Row from '../../components/ui/Row.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import Text from '../../components/ui/Text.jsx';
import {t} from '../../locales/i18n.js';
import {selectAlbums} from '../../store/albums.js';
import {selectAreCirclesLoading, selectCircles} from '../../store/circles.js';
import {KIND_ICONS} from './AlbumCard.jsx';

function CircleDestinations({circle, sourceAlbumId, onSelect}) {
  const albums = useSelector(state => selectAlbums(state, circle.id));

  function renderRow(title, icon, destination) {
    return (
      <Row
        key={destination.albumId}
        aria-label={t('viewer.shareDestination', {destination: title, circleName: circle.name})}
        leading={<IconTile icon={icon} color={circle.color} />}
        title={title}
        onPress={() => onSelect({circle, destination})}
      />
    );
  }

  return (
    <View>
      <Text role="heading" variant="captionStrong" color={circle.color}>
        {circle.name}
      </Text>
      {renderRow(t('viewer.shareChat'), ChatBubbleLeftRightIcon, {circleId: circle.id})}
      {albums
        .filter(({id}) => id !== sourceAlbumId)
        .map(({id, title, kind}) => renderRow(title, KIND_ICONS[kind], {albumId: id}))}
    </View>
  );
}

/** Lists each circle's chat and shared albums for `records`. `onSelect` receives `{circle, destination}`. */
export default function ShareDestinationSheet({records, onSelect}) {
  const circles = useSelector(selectCircles);
  const isLoading = useSelector(selectAreCirclesLoading);
  return (
    <Sheet title={t('viewer.share')} subtitle={t('viewer.shareHint', {count: records.length})}>
      {circles.map(circle => (
        <CircleDestinations
          key={circle.id}
          circle={circle}
          sourceAlbumId={records[0].albumId}
          onSelect={onSelect}
        />
      ))}
      {isLoading && <Skeleton cardCount={1} />}
    </Sheet>
  );
}
