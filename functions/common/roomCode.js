import { ROOM_CODE_LENGTH } from './limits.js';
import { normalizeIdentifier } from './text.js';

const CODE = `[A-Z0-9]{${ROOM_CODE_LENGTH}}`;
const CODE_PATTERN = new RegExp(`^${CODE}$`);
const INVITE_LINK_PATTERN = new RegExp(`/(?:INVITE|JOIN)/(${CODE})(?![A-Z0-9])`);
const SEPARATOR_PATTERN = /[\s"'‘’“”.,#_\u2010-\u2015-]/g;

/** Returns the code of the invite link or app link that `text` contains, or null. */
export function findInviteCode(text) {
  return INVITE_LINK_PATTERN.exec(text.toUpperCase())?.[1] ?? null;
}

/** Accepts a code in any case and with separators, or any text that contains an invite link. */
export function normalizeRoomCode(text) {
  const identifier = normalizeIdentifier(text);
  return findInviteCode(identifier) ?? identifier.toUpperCase().replace(SEPARATOR_PATTERN, '');
}

export function isValidRoomCode(normalizedCode) {
  return CODE_PATTERN.test(normalizedCode);
}
