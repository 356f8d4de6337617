import {fromByteArray, toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import {toFileUri} from './fileUris.js';

function makeDirectory(path) {
  // On Android the manifest excludes every file from backup.
  return RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true});
}

function makeParentDirectory(path) {
  return makeDirectory(path.slice(0, path.lastIndexOf('/')));
}

async function removePath(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** iOS refuses to move or copy onto an existing file. */
async function prepareDestination(sourcePath, destinationPath) {
  if (sourcePath === destinationPath || !(await RNFS.exists(sourcePath))) {
    throw new Error(`sourcePath "${sourcePath}" is missing or equals destinationPath`);
  }
  await makeParentDirectory(destinationPath);
  await removePath(destinationPath);
}

export const fileSystem = {
  cacheDirectory: RNFS.CachesDirectoryPath,
  durableDirectory: `${RNFS.DocumentDirectoryPath}/durable`,
  makeDirectory,
  removePath,

  async listDirectory(path) {
    const entries = (await RNFS.exists(path)) ? await RNFS.readDir(path) : [];
    return entries.map(entry => ({
      name: entry.name,
      path: `${path}/${entry.name}`,
      isDirectory: entry.isDirectory(),
      byteCount: entry.size,
      modifiedAtMs: entry.mtime?.getTime() ?? 0,
    }));
  },

  pathExists(path) {
    return RNFS.exists(path);
  },

  async moveFile(sourcePath, destinationPath) {
    await prepareDestination(sourcePath, destinationPath);
    await RNFS.moveFile(sourcePath, destinationPath);
  },

  async copyFile(sourcePath, destinationPath) {
    await prepareDestination(sourcePath, destinationPath);
    await RNFS.copyFile(sourcePath, destinationPath);
  },

  async readByteString(path) {
    return atob(await RNFS.readFile(path, 'base64'));
  },

  async writeText(path, text) {
    await makeParentDirectory(path);
    await RNFS.writeFile(path, text, 'utf8');
  },

  async appendText(path, text) {
    await makeParentDirectory(path);
    await RNFS.appendFile(path, text, 'utf8');
  },

  async readBytes(path, {length = Infinity} = {}) {
    // RNFS.read declares `NSInteger *` parameters on iOS, which the New Architecture cannot convert.
    const base64 = await RNFS.readFile(path, 'base64');
    return toByteArray(base64.slice(0, Math.ceil(length / 3) * 4)).subarray(0, length);
  },

  async writeBytes(path, bytes) {
    await makeParentDirectory(path);
    await RNFS.writeFile(path, fromByteArray(bytes), 'base64');
  },

  async getByteCount(path) {
    return (await RNFS.stat(path)).size;
  },

  async getFreeByteCount() {
    return (await RNFS.getFSInfo()).freeSpace;
  },

  async getImageUri(path) {
    return toFileUri(path);
  },
};
