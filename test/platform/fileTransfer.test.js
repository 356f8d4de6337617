import RNFS from 'react-native-fs';
import {fileSystem} from '../../src/platform/fileSystem.js';
import {downloadFile, uploadFile} from '../../src/platform/fileTransfer.js';
import {STALL_TIMEOUT_MS} from '../../src/platform/transferErrors.js';

jest.mock('react-native-fs', () => require('./helpers/reactNativeFsMock.js'));

const url = 'https://media.invalid/image';

describe('downloadFile', () => {
  const path = `${fileSystem.cacheDirectory}/images/a`;

  function mockDownload(settleDownload) {
    RNFS.downloadFile.mockImplementation(options => ({
      jobId: 7,
      promise: RNFS.writeFile(options.toFile, 'image').then(() => settleDownload(options)),
    }));
  }

  test('writes the response to path', async () => {
    mockDownload(() => ({statusCode: 200}));

    expect(await downloadFile({url, path})).toEqual({status: 'success'});
    expect(await fileSystem.readByteString(path)).toBe('image');
  });

  test('rejects an HTTP error, on which the library resolves', async () => {
    mockDownload(() => ({statusCode: 403}));

    await expect(downloadFile({url, path})).rejects.toMatchObject({statusCode: 403});
  });

  test('leaves no file after a failure', async () => {
    mockDownload(() => Promise.reject(new Error('timeout')));

    await expect(downloadFile({url, path})).rejects.toThrow('timeout');
    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
  });

  test('rejects when iOS reports an interruption and never settles', async () => {
    mockDownload(({resumable}) => new Promise(() => resumable()));

    await expect(downloadFile({url, path})).rejects.toThrow('interrupted');
  });

  test('stops the download when signal aborts', async () => {
    const controller = new AbortController();
    mockDownload(() => Promise.reject(new Error('Download has been aborted')));

    const download = downloadFile({url, path, signal: controller.signal});
    controller.abort();

    expect(await download).toEqual({status: 'cancelled'});
    expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
  });
});

describe('uploadFile', () => {
  const options = {url, path: '/files/a.jpg', contentType: 'image/jpeg'};
  let request;

  function sendResponse(status) {
    request.status = status;
    request.onload();
  }

  beforeEach(() => {
    jest.useFakeTimers();
    request = {
      upload: {},
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: () => request.onabort(),
    };
    global.XMLHttpRequest = jest.fn(() => request);
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('sends the file as the body of a PUT', async () => {
    const upload = uploadFile(options);
    sendResponse(200);

    expect(await upload).toEqual({status: 'success'});
    expect(request.open).toHaveBeenCalledWith('PUT', url);
    expect(request.setRequestHeader).toHaveBeenCalledWith('Content-Type', 'image/jpeg');
    expect(request.send).toHaveBeenCalledWith({uri: 'file:///files/a.jpg'});
  });

  test('reports progress as a fraction', () => {
    const onProgress = jest.fn();

    uploadFile({...options, onProgress});
    request.upload.onprogress({loaded: 25, total: 100});

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects an HTTP error', async () => {
    const upload = uploadFile(options);
    sendResponse(403);

    await expect(upload).rejects.toMatchObject({statusCode: 403});
  });

  test('rejects a network error', async () => {
    const upload = uploadFile(options);
    request.onerror();

    await expect(upload).rejects.toThrow('network error');
  });

  test('rejects a stalled upload', async () => {
    const upload = uploadFile(options);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expect(upload).rejects.toThrow('no progress');
  });

  test('completes a slow upload that makes progress', async () => {
    const upload = uploadFile(options);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    request.upload.onprogress({loaded: 1, total: 2});
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    sendResponse(200);

    expect(await upload).toEqual({status: 'success'});
  });

  test('cancels when signal aborts', async () => {
    const controller = new AbortController();

    const upload = uploadFile({...options, signal: controller.signal});
    controller.abort();

    expect(await upload).toEqual({status: 'cancelled'});
  });

  test('sends nothing when signal is already aborted', async () => {
    await uploadFile({...options, signal: AbortSignal.abort()});

    expect(request.send).not.toHaveBeenCalled();
  });
});
