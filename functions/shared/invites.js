import {INVITE_CODE_LENGTH} from './limits.js';

/** Digits and capital letters without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const LINK_PREFIX = 'alcove://invite/';
const HALF_CODE_LENGTH = INVITE_CODE_LENGTH / 2;
const HALF_CODE = `[${INVITE_CODE_ALPHABET}]{${HALF_CODE_LENGTH}}`;
const CODE_GROUP = `([${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}})`;

const CODE_PATTERN = new RegExp(`^${CODE_GROUP}$`, 'i');
const LINK_PATTERN = new RegExp(`^${LINK_PREFIX}${CODE_GROUP}/?$`, 'i');
const EMBEDDED_LINK_PATTERN = new RegExp(`${LINK_PREFIX}${CODE_GROUP}\\b`, 'i');
// Case-sensitive, since two five-letter words of a sentence would also match.
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b${HALF_CODE}\\s${HALF_CODE}\\b`);

/** Whitespace, the invisible characters that messengers insert, dashes, quotes and sentence punctuation. */
const SEPARATOR_PATTERN =
  /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\ufe58\ufe63\uff0d\u2018-\u201f"'.,!-]/g;

function matchCode(text, pattern) {
  return text.match(pattern)?.[1].toUpperCase() ?? null;
}

/** Returns the code in `text`, which is a typed code or contains an invite link or a formatted code, or null. */
export function parseInviteCode(text) {
  const codeText = text.match(EMBEDDED_CODE_PATTERN)?.[0] ?? text;
  return (
    matchCode(text, EMBEDDED_LINK_PATTERN) ??
    matchCode(codeText.replace(SEPARATOR_PATTERN, ''), CODE_PATTERN)
  );
}

/** Returns the code if `url` is exactly an invite link, else null. */
export function parseInviteLink(url) {
  return matchCode(url, LINK_PATTERN);
}

export function formatInviteCode(code) {
  return `${code.slice(0, HALF_CODE_LENGTH)} ${code.slice(HALF_CODE_LENGTH)}`;
}

export function buildInviteLink(code) {
  return `${LINK_PREFIX}${code}`;
}
