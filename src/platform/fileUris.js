export function toFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Accepts `file:/path` too, which react-native-compressor returns on Android. */
export function toPath(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/+/, '/'));
}
