// react-native-fs over a temporary directory, with iOS's refusal to move or copy onto an existing file.
import fs from 'node:fs';
import {tmpdir} from 'node:os';

const rootDirectory = fs.mkdtempSync(`${tmpdir()}/alcove-files-`);

async function stat(path) {
  const stats = fs.statSync(path);
  return {path, size: stats.size, mtime: stats.mtime, isDirectory: () => stats.isDirectory()};
}

async function copyFile(sourcePath, destinationPath) {
  fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
}

const RNFS = {
  CachesDirectoryPath: `${rootDirectory}/Caches`,
  DocumentDirectoryPath: `${rootDirectory}/Documents`,
  stat,
  copyFile,
  mkdir: jest.fn(async path => fs.mkdirSync(path, {recursive: true})),
  exists: async path => fs.existsSync(path),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  readFile: async (path, encoding) => fs.readFileSync(path, encoding),
  writeFile: async (path, contents, encoding) => fs.writeFileSync(path, contents, encoding),
  appendFile: async (path, contents, encoding) => fs.appendFileSync(path, contents, encoding),
  getFSInfo: async () => ({totalSpace: 2000, freeSpace: 1000}),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),

  readDir(path) {
    const names = fs.readdirSync(path);
    return Promise.all(names.map(async name => ({name, ...(await stat(`${path}/${name}`))})));
  },

  async moveFile(sourcePath, destinationPath) {
    await copyFile(sourcePath, destinationPath);
    fs.rmSync(sourcePath);
  },
};

beforeEach(() => {
  fs.mkdirSync(RNFS.CachesDirectoryPath, {recursive: true});
});

afterEach(() => {
  fs.rmSync(rootDirectory, {recursive: true});
});

export default RNFS;
