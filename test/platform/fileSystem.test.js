import {strFromU8} from 'fflate';
import RNFS from 'react-native-fs';
import {createFileSystem} from '../../dev/standIns/fileSystem.js';
import {fileSystem as nativeFileSystem} from '../../src/platform/fileSystem.js';
import {createMemoryStorage} from './helpers/memoryStorage.js';

jest.mock('react-native-fs', () => require('./helpers/reactNativeFsMock.js'));

describe.each([
  ['adapter', () => nativeFileSystem],
  ['stand-in', () => createFileSystem({storage: createMemoryStorage()})],
])('the %s', (name, getFileSystem) => {
  let fileSystem;
  let directory;

  beforeEach(() => {
    fileSystem = getFileSystem();
    directory = `${fileSystem.durableDirectory}/uploads`;
  });

  test('appends text to a file in a new directory', async () => {
    await fileSystem.appendText(`${directory}/a`, 'café ');
    await fileSystem.appendText(`${directory}/a`, '🎂');

    expect(strFromU8(await fileSystem.readBytes(`${directory}/a`))).toBe('café 🎂');
  });

  test('reads a byte string with one character per byte', async () => {
    await fileSystem.writeText(`${directory}/a`, 'é');

    expect(await fileSystem.readByteString(`${directory}/a`)).toBe('\xC3\xA9');
  });

  test.each([
    [undefined, [255, 216, 0, 1, 2]],
    [2, [255, 216]],
    [4, [255, 216, 0, 1]],
    [9, [255, 216, 0, 1, 2]],
  ])('reads bytes with length %s', async (length, expectedBytes) => {
    await fileSystem.writeBytes(`${directory}/a`, Uint8Array.of(255, 216, 0, 1, 2));

    expect([...(await fileSystem.readBytes(`${directory}/a`, {length}))]).toEqual(expectedBytes);
  });

  test('lists only the direct children of a directory', async () => {
    await fileSystem.writeText(`${directory}/a`, 'abc');
    await fileSystem.writeText(`${directory}/nested/b`, 'b');

    expect(await fileSystem.listDirectory(directory)).toMatchObject([
      {name: 'a', path: `${directory}/a`, isDirectory: false, byteCount: 3},
      {name: 'nested', isDirectory: true, modifiedAtMs: expect.any(Number)},
    ]);
  });

  test('lists a missing directory as empty', async () => {
    expect(await fileSystem.listDirectory(directory)).toEqual([]);
  });

  test.each([
    ['moveFile', false],
    ['copyFile', true],
  ])('replaces the destination in %s', async (method, isSourceKept) => {
    await fileSystem.writeText(`${directory}/a`, 'new');
    await fileSystem.writeText(`${directory}/b`, 'old');

    await fileSystem[method](`${directory}/a`, `${directory}/b`);

    expect(await fileSystem.readByteString(`${directory}/b`)).toBe('new');
    expect(await fileSystem.pathExists(`${directory}/a`)).toBe(isSourceKept);
  });

  test.each(['missing', 'b'])('keeps "b" when "%s" cannot be moved onto it', async sourceName => {
    await fileSystem.writeText(`${directory}/b`, 'old');

    const move = fileSystem.moveFile(`${directory}/${sourceName}`, `${directory}/b`);

    await expect(move).rejects.toThrow(`${directory}/${sourceName}`);
    expect(await fileSystem.readByteString(`${directory}/b`)).toBe('old');
  });

  test('removes a directory with its contents, but not a sibling with the same prefix', async () => {
    await fileSystem.writeText(`${directory}/a`, 'a');
    await fileSystem.writeText(`${directory}2/a`, 'a');

    await fileSystem.removePath(directory);

    expect(await fileSystem.pathExists(`${directory}/a`)).toBe(false);
    expect(await fileSystem.pathExists(`${directory}2/a`)).toBe(true);
  });

  test('accepts the removal of a missing path', async () => {
    await expect(fileSystem.removePath(directory)).resolves.toBeUndefined();
  });

  test('rejects reading a missing file', async () => {
    await expect(fileSystem.readByteString(`${directory}/a`)).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});

test('excludes the directory of a durable file from backup', async () => {
  await nativeFileSystem.writeText(`${nativeFileSystem.durableDirectory}/a`, 'a');

  expect(RNFS.mkdir).toHaveBeenLastCalledWith(nativeFileSystem.durableDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('reports free space, not total space', async () => {
  expect(await nativeFileSystem.getFreeByteCount()).toBe((await RNFS.getFSInfo()).freeSpace);
});

test('percent-encodes the path in an image URI', async () => {
  expect(await nativeFileSystem.getImageUri('/a b/#1.jpg')).toBe('file:///a%20b/%231.jpg');
});
