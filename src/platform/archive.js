import {BEST_SPEED, ErrorCodes, subscribe, zip} from 'react-native-zip-archive';

export const archive = {
  async createZip({directory, zipPath, onProgress, signal}) {
    const subscription = subscribe(({progress}) => onProgress?.(progress));
    try {
      // An export is mostly images, which are already compressed.
      await zip(directory, zipPath, {compressionLevel: BEST_SPEED, signal});
      return {status: 'success'};
    } catch (error) {
      if (error.code === ErrorCodes.CANCELLED) {
        return {status: 'cancelled'};
      }
      throw error;
    } finally {
      subscription.remove();
    }
  },
};
