import {StyleSheet} from 'react-native';
import UploadPreview from '../../components/media/UploadPreview.jsx';
import {radii, spacing} from '../../theme.js';
import {getBubbleImageSize} from './imageSize.js';

/** An image that becomes a message once its upload is done. */
export default function UploadRow({upload}) {
  return <UploadPreview upload={upload} style={[styles.preview, getBubbleImageSize(upload)]} />;
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'flex-end',
    marginTop: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
