import {getCallerNetwork, UNKNOWN_NETWORK} from '../../functions/auth/callerNetwork.js';

test('ignores the entries that the caller supplied', () => {
  expect(getCallerNetwork('198.51.100.1, 198.51.100.2, 203.0.113.7')).toBe('203.0.113.7');
});

test.each(['2001:db8::1', '2001:DB8:0:0:ffff::2'])('reduces %s to its /64 prefix', address => {
  expect(getCallerNetwork(address)).toBe('2001:db8:0:0');
});

test('reads an IPv4-mapped address as IPv4', () => {
  expect(getCallerNetwork('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

test('reports an unknown network when the header is absent', () => {
  expect(getCallerNetwork(undefined)).toBe(UNKNOWN_NETWORK);
});
