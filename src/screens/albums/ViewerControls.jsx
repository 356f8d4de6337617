import {ScrollView, View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import StarIcon from 'react-native-heroicons/outline/esm/StarIcon.js';
import StarSolidIcon from 'react-native-heroicons/solid/esm/StarIcon.js';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {OWNER_FIELDS} from '../../../functions/shared/collections.js';
import {useStoredImage} from '../../components/media/useStoredImage.js';
import BackButton from '../../components/ui/BackButton.jsx';
import Button from '../../components/ui/Button.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import Text from '../../components/ui/Text.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {createThemedStyles} from '../../context/appearance.jsx';
import {useDateFormatter} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useRecord} from '../../hooks/useRecord.js';
import {useVisibilityLabel} from '../../hooks/useVisibilityLabel.js';
import {t} from '../../locales/i18n.js';
import {updateAlbum} from '../../services/albums.js';
import {selectIsAlbumWritable} from '../../store/albums.js';
import {getTint, MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import ViewerActions from './ViewerActions.jsx';

function CoverButton({album, item}) {
  const session = useSession();
  const isCover = album.coverItemId === item.id;

  function handlePress() {
    updateAlbum(session, album, {coverItemId: isCover ? null : item.id});
    showToast(t(isCover ? 'viewer.coverCleared' : 'viewer.coverSet'));
  }

  return (
    <IconButton
      icon={isCover ? StarSolidIcon : StarIcon}
      label={t(isCover ? 'viewer.clearCover' : 'viewer.setCover')}
      onPress={handlePress}
    />
  );
}

function LoadFailure({collection, record}) {
  const styles = useStyles();
  const {hasFailed, isOffline, retryLoad} = useStoredImage({collection, record, size: 'full'});
  if (!hasFailed) {
    return null;
  }
  return (
    <View style={styles.row}>
      <InlineMessage
        icon={isOffline ? SignalSlashIcon : ExclamationTriangleIcon}
        color="onHeader"
        style={styles.stretched}>
        {t(isOffline ? 'viewer.offlineMessage' : 'viewer.failedMessage')}
      </InlineMessage>
      {!isOffline && (
        <Button isCompact variant="accent" label={t('common.retry')} onPress={() => retryLoad()} />
      )}
    </View>
  );
}

/** The bars above and below the image of `record`. */
export default function ViewerControls({collection, record, title, onDelete}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {userId} = useSession();
  const {formatDateTime} = useDateFormatter();
  const album = useRecord('albums', record.albumId);
  const isWritable = useSelector(state => selectIsAlbumWritable(state, record.albumId));
  const {circleId} = album ?? record;
  const visibilityLabel = useVisibilityLabel(circleId);
  const {getLabel} = useMemberNames(circleId);
  const ownerId = record[OWNER_FIELDS[collection]];
  const titleProps = {numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE};

  return (
    <>
      <View style={[styles.bar, styles.topBar, styles.row, {paddingTop: insets.top + spacing.sm}]}>
        <BackButton isClose />
        <View style={styles.stretched}>
          <Text role="heading" variant="heading" color="onHeader" {...titleProps}>
            {title}
          </Text>
          <Text variant="caption" color="onHeaderMuted" {...titleProps}>
            {visibilityLabel}
          </Text>
        </View>
        {isWritable && album.ownerId === userId && <CoverButton album={album} item={record} />}
      </View>
      <View
        style={[
          styles.bar,
          styles.bottomBar,
          {paddingBottom: Math.max(insets.bottom, spacing.lg)},
        ]}>
        <LoadFailure collection={collection} record={record} />
        {Boolean(record.caption) && (
          <ScrollView alwaysBounceVertical={false} style={styles.caption}>
            <Text color="onHeader">{record.caption}</Text>
          </ScrollView>
        )}
        <Text
          variant="caption"
          color="onHeaderMuted">{`${getLabel(ownerId)} · ${formatDateTime(record.createdAt ?? record.sentAt)}`}</Text>
        {ownerId === userId && (
          <ViewerActions
            collection={collection}
            record={record}
            canEditCaption={isWritable && (album.kind === 'collection' || Boolean(record.caption))}
            onDelete={onDelete}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: getTint(colors.black, 0.72),
  },
  topBar: {top: 0},
  bottomBar: {bottom: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  stretched: {flex: 1},
  caption: {maxHeight: 105},
}));
