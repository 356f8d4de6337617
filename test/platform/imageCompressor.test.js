import {Image} from 'react-native-compressor';
import {imageCompressor} from '../../src/platform/imageCompressor.js';

jest.mock('react-native-compressor', () => ({Image: {compress: jest.fn()}}));

test('limits both edges without upscaling', async () => {
  Image.compress.mockResolvedValue('file:///cache/b.jpg');

  await imageCompressor.resizeImage('/cache/a.jpg', {maxEdgePixels: 400});

  expect(Image.compress).toHaveBeenLastCalledWith('file:///cache/a.jpg', {
    compressionMethod: 'auto',
    maxWidth: 400,
    maxHeight: 400,
  });
});

test.each(['file:///cache/b.jpg', 'file:/cache/b.jpg'])('converts %s to a path', async uri => {
  Image.compress.mockResolvedValue(uri);

  expect(await imageCompressor.resizeImage('/a.jpg', {maxEdgePixels: 400})).toBe('/cache/b.jpg');
});

test('rejects when the library fails', async () => {
  Image.compress.mockRejectedValue(new Error('decode failed'));

  await expect(imageCompressor.resizeImage('/a.jpg', {maxEdgePixels: 400})).rejects.toThrow(
    'decode failed',
  );
});
