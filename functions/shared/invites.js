import {INVITE_CODE_LENGTH} from './limits.js';

/** Digits and capital letters without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const LINK_PREFIX = 'alcove://invite/';
const CODE_GROUP = `([${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}})`;

const CODE_PATTERN = new RegExp(`^${CODE_GROUP}$`, 'i');
const LINK_PATTERN = new RegExp(`^${LINK_PREFIX}${CODE_GROUP}/?$`, 'i');
const EMBEDDED_LINK_PATTERN = new RegExp(`${LINK_PREFIX}${CODE_GROUP}\\b`, 'i');

/** Whitespace, the invisible characters that messengers insert, and the Unicode hyphens and dashes. */
const SEPARATOR_PATTERN =
  /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\ufe58\ufe63\uff0d-]/g;

function matchCode(text, pattern) {
  return text.match(pattern)?.[1].toUpperCase() ?? null;
}

/** Returns the code in `text`, which is a typed code or any text that contains an invite link, or null. */
export function parseInviteCode(text) {
  return (
    matchCode(text, EMBEDDED_LINK_PATTERN) ??
    matchCode(text.replace(SEPARATOR_PATTERN, ''), CODE_PATTERN)
  );
}

/** Returns the code if `url` is exactly an invite link, else null. */
export function parseInviteLink(url) {
  return matchCode(url, LINK_PATTERN);
}

export function formatInviteCode(code) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

export function buildInviteLink(code) {
  return `${LINK_PREFIX}${code}`;
}
