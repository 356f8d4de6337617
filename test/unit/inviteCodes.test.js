import {
  buildInviteLink,
  formatInviteCode,
  parseInviteCode,
  parseInviteLink,
} from '../../functions/shared/invites.js';

const CODE = 'K7M2Q9XR4T';

test.each([
  ['lower case', 'k7m2q9xr4t'],
  ['spaces', ' K7M2Q\u00a09XR4T\n'],
  ['a hyphen', 'K7M2Q-9XR4T'],
  ['typographic dashes', 'K7M\u20132Q9\u2014XR4T'],
  ['invisible characters', '\u202aK7M2Q\u200b9XR4T\u202c'],
  ['a full stop', 'k7m2q 9xr4t.'],
  ['quotes', '“K7M2Q9XR4T”'],
  ['a sentence around it', 'Sweet dream: enter K7M2Q 9XR4T. It works once.'],
  ['a link', 'alcove://invite/K7M2Q9XR4T'],
  ['a whole message', 'Join me on Alcove with K7M2Q 9XR4T.\nalcove://invite/K7M2Q9XR4T.'],
])('reads a code entered with %s', (_, text) => {
  expect(parseInviteCode(text)).toBe(CODE);
});

test.each(['', 'K7M2Q9XR4', 'K7M2Q9XR4TT', 'K7M2Q9XR40', 'alcove://invite/K7M2Q9XR4TT'])(
  'finds no code in %p',
  text => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

test('formats a code as two groups', () => {
  expect(formatInviteCode(CODE)).toBe('K7M2Q 9XR4T');
});

test('parses the link that it builds', () => {
  expect(parseInviteLink(buildInviteLink(CODE))).toBe(CODE);
});

test.each([
  CODE,
  `https://example.com/?next=alcove://invite/${CODE}`,
  `alcove://invite/${CODE}/extra`,
  `alcove://circle/${CODE}`,
])('does not accept %s as an invite link', url => {
  expect(parseInviteLink(url)).toBeNull();
});
