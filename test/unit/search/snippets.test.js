import fc from 'fast-check';
import {parseQuery} from '../../../src/domain/search/matching.js';
import {buildSnippets} from '../../../src/domain/search/snippets.js';
import {buildNote, searchRecords} from './fixtures.js';

function formatSnippet(snippet) {
  return snippet.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join('');
}

function findSnippets(noteFields, query) {
  const [entry] = searchRecords({notes: [buildNote(noteFields)]}, query);
  const {title, detail} = buildSnippets(entry, parseQuery(query));
  return {title: formatSnippet(title), detail: formatSnippet(detail)};
}

test.each([
  ['Dinner at Lupa', 'lup din', '[Din]ner at [Lup]a'],
  ['Art party', 'art', '[Art] party'],
  ['Große Straße', 'strass', 'Große [Straß]e'],
  ['Cafe\u0301 cre\u0300me', 'cafe cre', '[Cafe\u0301] [cre\u0300]me'],
  ['Mum’s İzmir trip', 'mums trip', '[Mum’s] İzmir [trip]'],
  ['Cabin', 'ca cabi', '[Cabi]n'],
  ['明天去北京吃饭', '北京', '明天去[北京]吃饭'],
  ['Yes 👍🏽!', '👍', 'Yes [👍🏽]!'],
])('highlights "%s" for the query "%s"', (title, query, expected) => {
  expect(findSnippets({title}, query).title).toBe(expected);
});

test('shows whole words around a match deep in a long note', () => {
  const padding = 'Another quiet morning.\n'.repeat(2_000);

  const {detail} = findSnippets({body: `${padding}Saw a heron. ${padding}`}, 'heron');

  expect(detail).toMatch(
    /^…(Another|quiet|morning\.) .*Saw a \[heron\]\..* (Another|quiet|morning\.)…$/,
  );
});

test('crops the body at the term that the title lacks', () => {
  const body = `Cabin notes. ${'Other text. '.repeat(30)}The key is in the box.`;

  expect(findSnippets({title: 'Cabin', body}, 'cabin key').detail).toContain('[key]');
});

test('does not repeat the first line of an untitled note', () => {
  const snippets = findSnippets({title: '', body: 'A slow Sunday\nRead until noon.'}, 'slow');

  expect(snippets).toEqual({title: 'A [slow] Sunday', detail: 'Read until noon.'});
});

test('highlights the match whatever text surrounds it', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'ab ßİ’\n\u0301한ﬁ😀-'),
    maxLength: 200,
    size: 'max',
  });
  const property = fc.property(text, text, (before, after) => {
    const {detail} = findSnippets({body: `${before} Zürich ${after}`}, 'zurich');

    expect(detail).toContain('[Zürich]');
    expect(detail.isWellFormed()).toBe(true);
  });
  fc.assert(property, {seed: 7, numRuns: 200});
});
