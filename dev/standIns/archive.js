import {zipSync} from 'fflate';
import {createResultQueue} from './resultQueue.js';

export function createArchive({fileSystem}) {
  const {setNextResult, takeResult} = createResultQueue();

  async function listFilePaths(directory) {
    const entries = await fileSystem.listDirectory(directory);
    const paths = entries.map(({path, isDirectory}) => (isDirectory ? listFilePaths(path) : path));
    return (await Promise.all(paths)).flat();
  }

  async function writeZip({directory, zipPath, onProgress, signal}) {
    if (!(await fileSystem.pathExists(directory))) {
      throw new Error(`directory "${directory}" does not exist`);
    }
    const paths = await listFilePaths(directory);
    const bytesByName = {};
    for (const [index, path] of paths.entries()) {
      bytesByName[path.slice(directory.length + 1)] = await fileSystem.readBytes(path);
      onProgress?.((index + 1) / paths.length);
    }
    if (signal?.aborted) {
      return {status: 'cancelled'};
    }
    await fileSystem.writeBytes(zipPath, zipSync(bytesByName, {level: 1}));
    return {status: 'success'};
  }

  return {
    createZip: async options => takeResult() ?? writeZip(options),

    // Test controls.
    setNextResult,
  };
}
