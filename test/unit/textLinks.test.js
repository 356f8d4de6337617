import fc from 'fast-check';
import {splitTextByLinks} from '../../src/domain/textLinks.js';

function listUrls(text) {
  return splitTextByLinks(text).flatMap(segment => segment.url ?? []);
}

test.each([
  ['See https://example.com/menu?day=2.', 'https://example.com/menu?day=2'],
  ['(example.com/menu)', 'https://example.com/menu'],
  ['Https://example.com', 'https://example.com'],
  ['🎉 http://example.com\nTonight', 'http://example.com'],
  ['Write to maya@example.com!', 'mailto:maya@example.com'],
])('finds the link in %j', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'file:///photos/a',
  'ftp://example.com/a',
  'alcove://invite/K7M2Q9XR4T',
  'At 7.30, ok?',
])('finds no link in %j', text => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments join to the original text', () => {
  const part = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom(' example.com ', 'https://example.com/ä', '\r\n', 'İ'),
  );
  const property = fc.property(fc.array(part), parts => {
    const text = parts.join('');

    expect(
      splitTextByLinks(text)
        .map(segment => segment.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(property, {seed: 1});
});
