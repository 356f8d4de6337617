import Share from 'react-native-share';
import {toFileUri} from './fileUris.js';

async function openShareSheet(options) {
  const {success} = await Share.open({...options, failOnCancel: false});
  return {status: success ? 'success' : 'cancelled'};
}

export const share = {
  shareText(text) {
    return openShareSheet({message: text});
  },

  /** Android shares only files under `fileSystem.cacheDirectory`. */
  shareFile({path, mimeType}) {
    return openShareSheet({url: toFileUri(path), type: mimeType});
  },
};
