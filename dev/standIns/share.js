import {createResultQueue} from './resultQueue.js';

export function createShare({fileSystem, onShareText, onShareFile}) {
  const {setNextResult, takeResult} = createResultQueue();
  const sharedItems = [];

  async function shareItem(item, onShare) {
    const result = takeResult() ?? {status: 'success'};
    if (result.status === 'success') {
      sharedItems.push(item);
      await onShare?.(item);
    }
    return result;
  }

  return {
    shareText: text => shareItem({text}, onShareText),

    async shareFile({path, mimeType}) {
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(`Android cannot share path "${path}", which is outside cacheDirectory`);
      }
      return shareItem({path, mimeType, bytes: await fileSystem.readBytes(path)}, onShareFile);
    },

    // Test controls and records.
    sharedItems,
    setNextResult,
  };
}
