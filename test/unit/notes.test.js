import fc from 'fast-check';
import {buildJournalRows, getNoteDate, splitText, summarizeNote} from '../../src/domain/notes.js';

test('splitText loses nothing and keeps surrogate pairs whole', () => {
  const property = fc.property(
    fc.fullUnicodeString(),
    fc.integer({min: 2, max: 9}),
    (text, maxLength) => {
      const [head, tail] = splitText(text, maxLength);

      expect(head + tail).toBe(text);
      expect(head.length).toBeLessThanOrEqual(maxLength);
      expect(head.isWellFormed()).toBe(true);
    },
  );
  fc.assert(property, {seed: 4});
});

test('an untitled note takes its first non-blank line as its title', () => {
  expect(summarizeNote({title: ' ', body: '\n Sunday\r\nRead.\n\nSlept.'})).toEqual({
    title: 'Sunday',
    excerpt: 'Read. Slept.',
  });
});

test("a note without an entry date is dated by its last write, in the viewer's zone", () => {
  const note = {updatedAt: Date.parse('2027-01-02T01:25:00Z')};

  expect(getNoteDate(note, 'America/New_York')).toBe('2027-01-01');
});

test('the journal lists pinned notes, then months, newest first', () => {
  const notes = [
    {id: 'december', entryDate: '2026-12-31', updatedAt: 9},
    {id: 'morning', entryDate: '2027-01-05', updatedAt: 1},
    {id: 'pinned', entryDate: '2020-06-01', updatedAt: 1, pinned: true},
    {id: 'evening', entryDate: '2027-01-05', updatedAt: 2},
  ];

  expect(buildJournalRows(notes, 'UTC').map(({id}) => id)).toEqual([
    'section/pinned',
    'pinned',
    'section/2027-01',
    'evening',
    'morning',
    'section/2026-12',
    'december',
  ]);
});
