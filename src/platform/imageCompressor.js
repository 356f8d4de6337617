import {Image} from 'react-native-compressor';
import {toFileUri, toPath} from './fileUris.js';

export const imageCompressor = {
  /**
   * The result can be `path` itself. The library copies EXIF data, so `path` must come from `imagePicker`, which has
   * removed the GPS position.
   */
  async resizeImage(path, {maxEdgePixels}) {
    const uri = await Image.compress(toFileUri(path), {
      // 'manual' would upscale a small image.
      compressionMethod: 'auto',
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
    });
    return toPath(uri);
  },
};
