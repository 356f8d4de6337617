import ipaddr from 'ipaddr.js';

/** Calls that pass no proxy have no `X-Forwarded-For` header, and share one rate limit. */
export const UNKNOWN_NETWORK = 'unknown';

/**
 * Returns the caller's IPv4 address or IPv6 /64 prefix, given the `X-Forwarded-For` header. Google's front end appends
 * the peer's address to whatever the caller sent, so only the last entry is trustworthy.
 */
export function getCallerNetwork(forwardedFor = '') {
  const lastEntry = forwardedFor.split(',').at(-1).trim();
  if (!ipaddr.isValid(lastEntry)) {
    return UNKNOWN_NETWORK;
  }
  const address = ipaddr.process(lastEntry);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  // One IPv6 subscriber can use any address of a /64.
  return address.toNormalizedString().split(':').slice(0, 4).join(':');
}
