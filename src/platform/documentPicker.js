import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {fileSystem} from './fileSystem.js';
import {toPath} from './fileUris.js';

/** iOS filters by uniform type identifier. */
function toPickerType(mimeType) {
  if (Platform.OS !== 'ios') {
    return mimeType;
  }
  return isKnownType({kind: 'mimeType', value: mimeType}).UTType ?? types.allFiles;
}

async function copyToCache(uri) {
  // The library creates a directory for each copy. The user's file name stays out of the path.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return toPath(copy.localUri);
}

export const documentPicker = {
  async pickFile({mimeTypes}) {
    try {
      const [{uri, name}] = await pick({type: mimeTypes.map(toPickerType)});
      const path = await copyToCache(uri);
      return {status: 'success', path, name, byteCount: await fileSystem.getByteCount(path)};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return {status: 'cancelled'};
      }
      throw error;
    }
  },
};
