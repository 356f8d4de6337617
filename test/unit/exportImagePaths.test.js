import fc from 'fast-check';
import {getAlbumDirectoryName} from '../../functions/account/imagePaths.js';

test.each([
  ['Canal walk ❄️', '01 Canal walk'],
  ['../x', '01 x'],
  ['Rome: day 1/2', '01 Rome day 1 2'],
  ['東京の夏', '01 東京の夏'],
  ['🎉', '01 Album'],
])('the title "%s" gives the directory "%s"', (title, expectedName) => {
  expect(getAlbumDirectoryName(1, title)).toBe(expectedName);
});

test('no title gives a separator, a reserved character or a trailing space', () => {
  fc.assert(
    fc.property(fc.oneof(fc.asciiString(), fc.fullUnicodeString()), title => {
      expect(getAlbumDirectoryName(1, title)).not.toMatch(/[/\\:*?"<>|.\p{Cc}]| $/u);
    }),
    {seed: 6},
  );
});

test('the longest title fits in a file name', () => {
  expect(Buffer.byteLength(getAlbumDirectoryName(1000, '𠮷'.repeat(80)))).toBeLessThanOrEqual(255);
});
