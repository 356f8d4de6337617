import {byteLength, fromByteArray, toByteArray} from 'base64-js';
import {createNamespacedStorage} from './namespacedStorage.js';

const DEFAULT_FREE_BYTE_COUNT = 32 * 1024 ** 3;

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Stores one entry per path. An entry without `base64` is a directory. */
export function createFileSystem({storage}) {
  const entries = createNamespacedStorage(storage, 'files');
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;

  async function pathExists(path) {
    return (await entries.getValue(path)) !== null;
  }

  async function makeDirectory(path) {
    if (path && !(await pathExists(path))) {
      await makeDirectory(getParentPath(path));
      await entries.setValue(path, {modifiedAtMs: Date.now()});
    }
  }

  async function removePath(path) {
    const paths = await entries.listKeys();
    const removedPaths = paths.filter(other => other === path || other.startsWith(`${path}/`));
    await Promise.all(removedPaths.map(entries.removeValue));
  }

  async function readBase64(path) {
    const entry = await entries.getValue(path);
    if (entry?.base64 === undefined) {
      throw Object.assign(new Error(`no file at path "${path}"`), {code: 'ENOENT'});
    }
    return entry.base64;
  }

  async function readBytes(path, {length} = {}) {
    return toByteArray(await readBase64(path)).subarray(0, length);
  }

  async function writeBytes(path, bytes) {
    if (bytes.length > freeByteCount) {
      throw new Error(`no space for ${bytes.length} bytes at path "${path}"`);
    }
    await makeDirectory(getParentPath(path));
    await entries.setValue(path, {base64: fromByteArray(bytes), modifiedAtMs: Date.now()});
  }

  async function readText(path) {
    return new TextDecoder().decode(await readBytes(path));
  }

  function writeText(path, text) {
    return writeBytes(path, new TextEncoder().encode(text));
  }

  async function copyFile(sourcePath, destinationPath) {
    if (sourcePath === destinationPath) {
      throw new Error(`sourcePath "${sourcePath}" equals destinationPath`);
    }
    await writeBytes(destinationPath, await readBytes(sourcePath));
  }

  async function describeEntry(path) {
    const entry = await entries.getValue(path);
    return (
      entry && {
        name: path.split('/').at(-1),
        path,
        isDirectory: entry.base64 === undefined,
        byteCount: byteLength(entry.base64 ?? ''),
        modifiedAtMs: entry.modifiedAtMs,
      }
    );
  }

  return {
    cacheDirectory: '/cache',
    durableDirectory: '/durable',
    pathExists,
    makeDirectory,
    removePath,
    readBytes,
    writeBytes,
    readByteString: async path => atob(await readBase64(path)),
    writeText,
    copyFile,

    async listDirectory(path) {
      const childPaths = (await entries.listKeys()).filter(other => getParentPath(other) === path);
      return (await Promise.all(childPaths.map(describeEntry))).filter(Boolean);
    },

    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await entries.removeValue(sourcePath);
    },

    async appendText(path, text) {
      const existingText = (await pathExists(path)) ? await readText(path) : '';
      await writeText(path, existingText + text);
    },

    getByteCount: async path => byteLength(await readBase64(path)),
    getFreeByteCount: async () => freeByteCount,
    // A browser detects the real image format from the bytes.
    getImageUri: async path => `data:image/jpeg;base64,${await readBase64(path)}`,

    // Test controls.
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
