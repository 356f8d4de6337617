import {assertSuccessStatus, STALL_TIMEOUT_MS} from '../../src/platform/transferErrors.js';

export function createFileTransfer({fileSystem, connectivity}) {
  let isConnected;
  connectivity.subscribe(value => {
    isConnected = value;
  });

  async function sendRequest(url, {signal, onResponse, ...options}) {
    try {
      if (!isConnected) {
        throw new Error(`${options.method} failed with a network error`);
      }
      const signals = [AbortSignal.timeout(STALL_TIMEOUT_MS), signal].filter(Boolean);
      const response = await fetch(url, {...options, signal: AbortSignal.any(signals)});
      const bytes = new Uint8Array(await response.arrayBuffer());
      assertSuccessStatus(options.method, response.status);
      await onResponse(bytes);
      return {status: 'success'};
    } catch (error) {
      if (signal?.aborted) {
        return {status: 'cancelled'};
      }
      throw error;
    }
  }

  return {
    downloadFile({url, path, signal}) {
      return sendRequest(url, {
        method: 'GET',
        signal,
        onResponse: bytes => fileSystem.writeBytes(path, bytes),
      });
    },

    async uploadFile({url, path, contentType, onProgress, signal}) {
      return sendRequest(url, {
        method: 'PUT',
        headers: {'Content-Type': contentType},
        body: await fileSystem.readBytes(path),
        signal,
        onResponse: () => onProgress?.(1),
      });
    },
  };
}
