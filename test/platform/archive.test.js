import {subscribe, zip} from 'react-native-zip-archive';
import {archive} from '../../src/platform/archive.js';

jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  subscribe: jest.fn(() => ({remove: jest.fn()})),
  zip: jest.fn(),
}));

const OPTIONS = {directory: '/cache/export', zipPath: '/cache/export.zip'};

test('zips directory into zipPath', async () => {
  const {signal} = new AbortController();
  zip.mockResolvedValue(OPTIONS.zipPath);

  expect(await archive.createZip({...OPTIONS, signal})).toEqual({status: 'success'});
  expect(zip).toHaveBeenLastCalledWith(OPTIONS.directory, OPTIONS.zipPath, {
    compressionLevel: 1,
    signal,
  });
});

test('reports progress', async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(async () => subscribe.mock.lastCall[0]({progress: 0.5}));

  await archive.createZip({...OPTIONS, onProgress});

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('reports a cancelled operation', async () => {
  zip.mockRejectedValue({code: 'ERR_CANCELLED'});

  expect(await archive.createZip(OPTIONS)).toEqual({status: 'cancelled'});
});

test('rejects a failure and unsubscribes from progress', async () => {
  zip.mockRejectedValue({code: 'ERR_ZIP'});

  await expect(archive.createZip(OPTIONS)).rejects.toEqual({code: 'ERR_ZIP'});
  expect(subscribe.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
