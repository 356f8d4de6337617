import {nanoid} from 'nanoid';
import RNFS from 'react-native-fs';
import {fileSystem} from './fileSystem.js';
import {toFileUri} from './fileUris.js';
import {assertSuccessStatus, STALL_TIMEOUT_MS} from './transferErrors.js';

/** Runs the `{promise, cancel}` that `startTransfer` returns, and cancels it when `signal` aborts. */
async function runTransfer({method, signal, startTransfer}) {
  if (signal?.aborted) {
    return {status: 'cancelled'};
  }
  const {promise, cancel} = startTransfer();
  signal?.addEventListener('abort', cancel);
  try {
    assertSuccessStatus(method, (await promise).statusCode);
    return {status: 'success'};
  } catch (error) {
    if (signal?.aborted) {
      return {status: 'cancelled'};
    }
    throw error;
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

function startDownload({url, path}) {
  let download;
  const promise = new Promise((resolve, reject) => {
    download = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      // When iOS could resume an interrupted download, it calls this and never settles the promise.
      resumable: () => reject(new Error('GET was interrupted')),
    });
    download.promise.then(resolve, reject);
  });
  return {promise, cancel: () => RNFS.stopDownload(download.jobId)};
}

function startUpload({url, path, contentType, onProgress}) {
  const request = new XMLHttpRequest();
  let stallTimer;
  const promise = new Promise((resolve, reject) => {
    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => {
        reject(new Error(`PUT made no progress for ${STALL_TIMEOUT_MS} ms`));
        request.abort();
      }, STALL_TIMEOUT_MS);
    }

    request.open('PUT', url);
    request.setRequestHeader('Content-Type', contentType);
    request.upload.onprogress = ({loaded, total}) => {
      restartStallTimer();
      onProgress?.(loaded / total);
    };
    request.onload = () => resolve({statusCode: request.status});
    request.onerror = () => reject(new Error('PUT failed with a network error'));
    request.onabort = () => reject(new Error('PUT was aborted'));
    restartStallTimer();
    // React Native sends the file's raw bytes for a `{uri}` body.
    request.send({uri: toFileUri(path)});
  });
  return {promise: promise.finally(() => clearTimeout(stallTimer)), cancel: () => request.abort()};
}

/** Creates `path` only from a complete download. */
export async function downloadFile({url, path, signal}) {
  const partialPath = `${fileSystem.cacheDirectory}/${nanoid()}.partial`;
  try {
    const result = await runTransfer({
      method: 'GET',
      signal,
      startTransfer: () => startDownload({url, path: partialPath}),
    });
    if (result.status === 'success') {
      await fileSystem.moveFile(partialPath, path);
    }
    return result;
  } finally {
    await fileSystem.removePath(partialPath);
  }
}

export function uploadFile({signal, ...upload}) {
  return runTransfer({method: 'PUT', signal, startTransfer: () => startUpload(upload)});
}
