// A PNG is a signature and a series of chunks: a four-byte length, a type, a payload and a checksum.
import {concatBytes, createDataView, readLatin1} from './format.js';

const SIGNATURE_LENGTH = 8;
const CHUNK_OVERHEAD = 12;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const COLOR_CHUNK_TYPES = ['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'];

/** Returns `{bytes, width, height}` with only pixels and colours. Throws a RangeError if the file is truncated. */
export function stripPngMetadata(bytes) {
  const view = createDataView(bytes);
  const parts = [bytes.subarray(0, SIGNATURE_LENGTH)];
  let offset = SIGNATURE_LENGTH;
  let type;
  while (type !== 'IEND') {
    const endOffset = offset + CHUNK_OVERHEAD + view.getUint32(offset);
    type = readLatin1(bytes, offset + 4, 4);
    if (PIXEL_CHUNK_TYPES.includes(type) || COLOR_CHUNK_TYPES.includes(type)) {
      parts.push(bytes.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  return {
    bytes: concatBytes(parts),
    width: view.getUint32(WIDTH_OFFSET),
    height: view.getUint32(HEIGHT_OFFSET),
  };
}
