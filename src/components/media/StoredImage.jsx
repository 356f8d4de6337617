import {Image, StyleSheet, View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import {createThemedStyles} from '../../context/appearance.jsx';
import {t} from '../../locales/i18n.js';
import Icon from '../ui/Icon.jsx';
import {useStoredImage} from './useStoredImage.js';

/** Fills the box that `style` gives with the local image at `uri`, and centres `children` on it. */
export function ImageFrame({uri, testID, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {uri && <Image source={{uri}} testID={testID} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

/** The image of a media item or message. `size` is thumbnail or full. The control around it supplies the label. */
export default function StoredImage({collection, record, size = 'thumbnail', style}) {
  const {uri, hasFailed, isOffline} = useStoredImage({collection, record, size});
  return (
    <ImageFrame uri={uri} testID="stored-image" style={style}>
      {hasFailed && (
        <View accessible role="img" aria-label={t('viewer.failedTitle')}>
          <Icon icon={isOffline ? SignalSlashIcon : ExclamationTriangleIcon} color="textMuted" />
        </View>
      )}
    </ImageFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
