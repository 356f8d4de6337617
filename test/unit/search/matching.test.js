import {buildNote, searchRecords} from './fixtures.js';

function countMatches(body, query) {
  return searchRecords({notes: [buildNote({body})]}, query).length;
}

test.each([
  ['a prefix', 'Dinner at Lupa', 'lup'],
  ['words in any order', 'Dinner at Lupa', 'LUPA din'],
  ['words of the title and the body', 'Dinner', 'dinner title'],
  ['stray spaces and punctuation', 'Dinner at Lupa', ' "dinner",\u00a0lupa? \n'],
  ['accented text', 'Crème brûlée', 'creme brulee'],
  ['an accented query', 'Cafe', 'café'],
  ['decomposed accents', 'Cre\u0300me', 'crème'],
  ['ß as ss', 'Straße', 'STRASSE'],
  ['capital ẞ', 'STRAẞE', 'straße'],
  ['letters that do not decompose', 'Tromsø Łódź Æbleskiver', 'tromso lodz aeble'],
  ['Turkish İ and ı', 'İstanbul Kadıköy', 'istanbul KADIKOY'],
  ['a final sigma', 'ΟΔΟΣ', 'οδός'],
  ['Cyrillic', 'Ёлка', 'елк'],
  ['a curly apostrophe', 'Mum’s birthday', "mum's"],
  ['a curly apostrophe in the query', "Mum's birthday", 'mum’s'],
  ['an omitted apostrophe', 'Mum’s birthday', 'mums'],
  ['a word after an apostrophe', 'Süße l’été', 'ete'],
  ['a hyphen as a space', 'Check–in', 'check-in'],
  ['a word after punctuation', 'maya@example.com', 'example'],
  ['Chinese without spaces', '明天去北京吃饭', '北京'],
  ['Thai without spaces', 'ไปกินข้าวกัน', 'ข้าว'],
  ['a Latin word inside Japanese', '新しいiPhoneを買う', 'iphone'],
  ['half-width and full-width forms', 'ｶﾞｲﾄﾞ ＡＢＣ', 'ガイド abc'],
  ['a Hangul syllable that is half typed', '한국', '한구'],
  ['Arabic with vowel marks', 'الكِتَاب', 'كتاب'],
  ['an emoji', 'Pizza🍕', '🍕'],
  ['symbols', 'Learn C++ [part 2]', 'c++ [part'],
  ['punctuation alone', 'Really?', '?'],
])('matches %s', (_, body, query) => {
  expect(countMatches(body, query)).toBe(1);
});

test.each([
  ['the middle of a word', 'Party', 'art'],
  ['the middle of an accented word', 'Re\u0301sumé', 'sum'],
  ['only some of the words', 'Dinner at Lupa', 'dinner roma'],
  ['a regular expression', 'Dinner', 'd.*r'],
  ['an invalid regular expression', 'Dinner', '[d\\'],
  ['a blank query', 'Dinner at Lupa', '  '],
])('does not match %s', (_, body, query) => {
  expect(countMatches(body, query)).toBe(0);
});
