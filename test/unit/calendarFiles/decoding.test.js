import {decodeIcsFile} from '../../../src/domain/icsImport.js';

function toByteString(text, encoding = 'utf8') {
  return Buffer.from(text, encoding).toString('latin1');
}

test.each([1, 2, 3])('restores a character that is folded after byte %i', byteCount => {
  const bytes = toByteString('🎂');

  const text = decodeIcsFile(`${bytes.slice(0, byteCount)}\r\n ${bytes.slice(byteCount)}`);

  expect(text).toBe('🎂');
});

test('leaves a fold between two characters to the parser', () => {
  expect(decodeIcsFile(toByteString('é\r\n é'))).toBe('é\r\n é');
});

test.each(['latin1', 'utf16le'])('refuses text in the encoding %s', encoding => {
  expect(() => decodeIcsFile(toByteString('SUMMARY:Café crème', encoding))).toThrow(
    expect.objectContaining({details: expect.objectContaining({reason: 'ics-not-text'})}),
  );
});
