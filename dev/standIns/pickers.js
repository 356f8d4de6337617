// A test or a browser hook supplies the picked content as bytes, and the stand-in writes it to the cache.
import {nanoid} from 'nanoid';
import {createResultQueue} from './resultQueue.js';

async function cancelChoice() {
  return {status: 'cancelled'};
}

async function writePickedFile(fileSystem, {bytes, ...details}) {
  const path = `${fileSystem.cacheDirectory}/picked/${nanoid()}`;
  await fileSystem.writeBytes(path, bytes);
  return {path, byteCount: bytes.length, ...details};
}

/** A successful result is `{status, images: [{bytes, width, height, byteCount?}], failedCount?}`. */
export function createImagePicker({fileSystem, chooseImages = cancelChoice}) {
  const {setNextResult, takeResult} = createResultQueue();

  async function pickImages({limit}) {
    const result = takeResult() ?? (await chooseImages({limit}));
    if (result.status !== 'success') {
      return result;
    }
    const images = await Promise.all(
      result.images.slice(0, limit).map(image => writePickedFile(fileSystem, image)),
    );
    return {failedCount: 0, ...result, images};
  }

  return {pickImages, takePhoto: () => pickImages({limit: 1}), setNextResult};
}

/** A successful result is `{status, name, bytes, byteCount?}`. */
export function createDocumentPicker({fileSystem, chooseDocument = cancelChoice}) {
  const {setNextResult, takeResult} = createResultQueue();
  return {
    async pickFile({mimeTypes}) {
      const result = takeResult() ?? (await chooseDocument({mimeTypes}));
      return result.status === 'success' ? writePickedFile(fileSystem, result) : result;
    },
    setNextResult,
  };
}
