// A JPEG is a series of segments: 0xFF, a marker, a two-byte length and a payload (ITU-T T.81, annex B).
import {concatBytes, createDataView, readLatin1} from './format.js';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_METADATA_MARKER = 0xe0;
const EXIF_MARKER = 0xe1;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** A stuffed byte and the restart markers, which belong to a scan's pixel data. */
const IN_SCAN_MARKERS = [0x00, 0xd0, 0xd1, 0xd2, 0xd3, 0xd4, 0xd5, 0xd6, 0xd7];
const PAYLOAD_OFFSET = 4;

/** The metadata segments that a decoder needs for correct colours. */
const COLOR_SEGMENT_NAMES = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

const EXIF_NAME = 'Exif\0\0';
const EXIF_ENTRY_LENGTH = 12;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;
const QUARTER_TURN_ORIENTATIONS = [5, 6, 7, 8];

function findScanEnd(bytes, startOffset) {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && IN_SCAN_MARKERS.includes(bytes[offset + 1])) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 2);
  }
  return offset === -1 ? bytes.length : offset;
}

/** Stops at the end of the first image: phones append videos and further images, each with its own metadata. */
function splitSegments(bytes) {
  const view = createDataView(bytes);
  const segments = [];
  let offset = 2;
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    if (bytes[offset] !== MARKER_PREFIX) {
      throw new RangeError(`JPEG has no marker at offset ${offset}`);
    }
    const marker = bytes[offset + 1];
    if (marker === MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    const payloadEnd = offset + 2 + view.getUint16(offset + 2);
    const endOffset = marker === START_OF_SCAN ? findScanEnd(bytes, payloadEnd) : payloadEnd;
    segments.push({marker, bytes: bytes.subarray(offset, endOffset)});
    offset = endOffset;
  }
  return segments;
}

function hasName(segment, name) {
  return readLatin1(segment.bytes, PAYLOAD_OFFSET, name.length) === name;
}

function isNeededForDecoding(segment) {
  return (
    segment.marker < FIRST_METADATA_MARKER ||
    COLOR_SEGMENT_NAMES.some(name => hasName(segment, name))
  );
}

function readOrientation(exifSegment) {
  const tiffBytes = exifSegment.bytes.subarray(PAYLOAD_OFFSET + EXIF_NAME.length);
  const view = createDataView(tiffBytes);
  const isLittleEndian = readLatin1(tiffBytes, 0, 2) === 'II';
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * EXIF_ENTRY_LENGTH;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return UPRIGHT;
}

/** Returns an Exif segment with one big-endian directory, whose only entry is `orientation`. */
function buildOrientationSegment(orientation) {
  const header = [...new TextEncoder().encode(`${EXIF_NAME}MM`), 0, 42, 0, 0, 0, 8];
  const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const payload = [...header, 0, 1, ...entry, 0, 0, 0, 0];
  return [MARKER_PREFIX, EXIF_MARKER, 0, payload.length + 2, ...payload];
}

/**
 * Returns `{bytes, width, height}`: the same pixels with no metadata but their colours and orientation, and their
 * displayed size. `isUpright` drops the orientation too. Throws a RangeError if the file is malformed.
 */
export function stripJpegMetadata(bytes, {isUpright = false} = {}) {
  const segments = splitSegments(bytes);
  const frame = segments.find(({marker}) => FRAME_MARKERS.includes(marker));
  if (!frame) {
    throw new RangeError('JPEG has no baseline or progressive frame header');
  }
  const exifSegment = segments.find(segment => hasName(segment, EXIF_NAME));
  const orientation = exifSegment && !isUpright ? readOrientation(exifSegment) : UPRIGHT;
  const rowCount = createDataView(frame.bytes).getUint16(PAYLOAD_OFFSET + 1);
  const columnCount = createDataView(frame.bytes).getUint16(PAYLOAD_OFFSET + 3);
  const isQuarterTurn = QUARTER_TURN_ORIENTATIONS.includes(orientation);
  return {
    bytes: concatBytes([
      [MARKER_PREFIX, START_OF_IMAGE],
      orientation === UPRIGHT ? [] : buildOrientationSegment(orientation),
      ...segments.filter(isNeededForDecoding).map(segment => segment.bytes),
      [MARKER_PREFIX, END_OF_IMAGE],
    ]),
    width: isQuarterTurn ? rowCount : columnCount,
    height: isQuarterTurn ? columnCount : rowCount,
  };
}
