import fc from 'fast-check';
import sharp from 'sharp';
import {drawPicture} from '../../dev/seed/pictures.js';
import {detectContentType} from '../../src/domain/images/format.js';
import {stripJpegMetadata} from '../../src/domain/images/jpeg.js';
import {stripPngMetadata} from '../../src/domain/images/png.js';
import {createTaggedImage, hasLocation, readDisplayedSize} from '../helpers/images.js';

const decodePixels = bytes => sharp(Buffer.from(bytes)).raw().toBuffer();

describe.each([
  ['a baseline JPEG', stripJpegMetadata, {format: 'jpeg'}],
  ['a progressive JPEG', stripJpegMetadata, {format: 'jpeg', progressive: true}],
  ['a PNG', stripPngMetadata, {format: 'png'}],
  ['a PNG with a palette', stripPngMetadata, {format: 'png', palette: true}],
])('stripping %s', (_, stripMetadata, options) => {
  test('removes the location', async () => {
    const original = await createTaggedImage(options);

    const {bytes} = stripMetadata(original);

    expect([hasLocation(original), hasLocation(bytes)]).toEqual([true, false]);
  });

  test('keeps every pixel', async () => {
    const svg = Buffer.from(drawPicture({subject: 'town', variant: 1}));
    const original = await sharp(svg).resize(300).toFormat(options.format, options).toBuffer();

    const pixels = await decodePixels(stripMetadata(original).bytes);

    expect(pixels.equals(await decodePixels(original))).toBe(true);
  });

  test('reports the size', async () => {
    const original = await createTaggedImage({...options, width: 300, height: 20});

    expect(stripMetadata(original)).toMatchObject({width: 300, height: 20});
  });

  test('throws for a truncated file', async () => {
    const original = await createTaggedImage(options);

    const property = fc.property(fc.nat(original.length - 5), length => {
      expect(() => stripMetadata(original.subarray(0, length))).toThrow(RangeError);
    });

    fc.assert(property, {seed: 5});
  });
});

test.each([2, 3, 4, 5, 6, 7, 8])('a JPEG keeps orientation %i', async orientation => {
  const {bytes, ...size} = stripJpegMetadata(await createTaggedImage({orientation}));

  expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({orientation, autoOrient: size});
});

test('stripping a JPEG twice changes nothing more', async () => {
  const stripped = stripJpegMetadata(await createTaggedImage({orientation: 6}));

  expect(stripJpegMetadata(stripped.bytes)).toEqual(stripped);
});

test('isUpright drops the orientation', async () => {
  const original = await createTaggedImage({width: 80, height: 60, orientation: 6});

  const {bytes} = stripJpegMetadata(original, {isUpright: true});

  expect(await readDisplayedSize(bytes)).toEqual({width: 80, height: 60});
});

test('a second image appended to a JPEG is removed', async () => {
  const original = await createTaggedImage();

  expect(stripJpegMetadata(Buffer.concat([original, original]))).toEqual(
    stripJpegMetadata(original),
  );
});

test.each(['jpeg', 'png', 'gif', 'webp'])('detects a %s file', async format => {
  expect(detectContentType(await createTaggedImage({format}))).toBe(`image/${format}`);
});

test.each(['', '%PDF-1.7', '<svg></svg>', '\0\0\0\x18ftypmp42'])('detects no image in %j', text => {
  expect(detectContentType(Buffer.from(text))).toBeNull();
});
