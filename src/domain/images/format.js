/** Matched against a file's first bytes, because the picker's extension and type can be wrong. */
const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/gif': /^GIF8/,
  'image/webp': /^RIFF[^]{4}WEBP/,
  'image/heic': /^[^]{4}ftyp(heic|heix|mif1)/,
};
const SIGNATURE_LENGTH = 12;

export function readLatin1(bytes, offset, length) {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function concatBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns null if `bytes` is not an image in a known format. */
export function detectContentType(bytes) {
  const header = readLatin1(bytes, 0, SIGNATURE_LENGTH);
  return Object.keys(SIGNATURES).find(contentType => SIGNATURES[contentType].test(header)) ?? null;
}
