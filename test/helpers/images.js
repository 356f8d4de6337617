import sharp from 'sharp';

/** Written into every kind of metadata, so that one search of a file's bytes finds any of them. */
const LOCATION_MARKER = 'Harbour-Street-12';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSLatitude>${LOCATION_MARKER}</GPSLatitude></x:xmpmeta>`;

/** Returns the bytes of an image with a GPS position in its Exif and XMP data. `format` is one of sharp's. */
export function createTaggedImage({
  width = 80,
  height = 60,
  orientation = 1,
  format = 'jpeg',
  ...formatOptions
} = {}) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}})
    .withMetadata({orientation})
    .withExif({
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 30/1', GPSMapDatum: LOCATION_MARKER},
    })
    .withXmp(XMP)
    .toFormat(format, formatOptions)
    .toBuffer();
}

export function hasLocation(bytes) {
  return Buffer.from(bytes).includes(LOCATION_MARKER);
}

/** Resolves to `{width, height}` after the orientation tag is applied. */
export async function readDisplayedSize(bytes) {
  return (await sharp(Buffer.from(bytes)).metadata()).autoOrient;
}

/** Resizes as the native compressor can: it rotates the pixels upright and copies all metadata, orientation included. */
export async function resizeKeepingMetadata(bytes, maxEdgePixels) {
  const image = sharp(Buffer.from(bytes));
  const {orientation} = await image.metadata();
  image
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, {fit: 'inside', withoutEnlargement: true});
  return {bytes: await image.withMetadata({orientation}).jpeg().toBuffer()};
}
