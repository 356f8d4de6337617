import {useQuery} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import CloudArrowUpIcon from 'react-native-heroicons/outline/esm/CloudArrowUpIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import {useSelector} from 'react-redux';
import {createThemedStyles} from '../../context/appearance.jsx';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {getUploadPath} from '../../services/uploadFiles.js';
import {discardUploads, retryUploads} from '../../services/uploads.js';
import {selectUploadFraction} from '../../store/uploads.js';
import {getTint, MAX_COMPACT_FONT_SCALE, spacing} from '../../theme.js';
import Icon from '../ui/Icon.jsx';
import ProgressBar from '../ui/ProgressBar.jsx';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';
import {ImageFrame} from './StoredImage.jsx';

const STATE_ICONS = {queued: ClockIcon, uploading: CloudArrowUpIcon, failed: ArrowPathIcon};

/** An image that is not sent yet, with its state. A tap offers to retry or to remove it. */
export default function UploadPreview({upload, style}) {
  const styles = useStyles();
  const session = useSession();
  const platform = usePlatform();
  const {showMenu} = useOverlays();
  const fraction = useSelector(state => selectUploadFraction(state, upload));
  const path = getUploadPath(platform.fileSystem, upload.files.thumbnail.key);
  const {data: uri} = useQuery({
    queryKey: ['imageUri', path],
    queryFn: () => platform.fileSystem.getImageUri(path),
    gcTime: 0,
  });
  const {uploadState} = upload;
  const title = t(`uploads.titles.${uploadState}`);
  const stateLabel = t(`uploads.states.${uploadState}`, {percent: Math.round(fraction * 100)});
  const color = uploadState === 'failed' ? 'accent' : 'onHeader';

  function showOptions() {
    showMenu({
      title,
      options: [
        uploadState === 'failed' && {
          icon: ArrowPathIcon,
          label: t('common.retry'),
          onPress: () => retryUploads(session, [upload]),
        },
        {
          icon: TrashIcon,
          label: t('uploads.discard', {count: 1}),
          isDestructive: true,
          onPress: () => discardUploads(session, platform, [upload]),
        },
      ],
    });
  }

  return (
    <ImageFrame uri={uri} style={style}>
      <Touchable
        aria-label={`${title}, ${stateLabel}`}
        style={[StyleSheet.absoluteFill, styles.overlay]}
        onPress={showOptions}>
        <Icon icon={STATE_ICONS[uploadState]} size={26} color={color} />
        <Text
          variant="captionStrong"
          color="onHeader"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {stateLabel}
        </Text>
        {uploadState === 'uploading' && (
          <View aria-hidden style={styles.progress}>
            <ProgressBar fraction={fraction} color="onHeader" trackColor="backdrop" />
          </View>
        )}
      </Touchable>
    </ImageFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: getTint(colors.black, 0.55),
  },
  progress: {position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md},
}));
