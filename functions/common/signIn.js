import { MAX_EMAIL_LENGTH } from './limits.js';
import { normalizeIdentifier } from './text.js';

// No whitespace, comma, quote or angle bracket: the value can only name one recipient.
const EMAIL_PATTERN = /^[\w'+%=&-]+(\.[\w'+%=&-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;
const NAMED_ADDRESS_PATTERN = /^[^<>@]*<([^<>]+)>$/;
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Accepts an address as typed, or as copied from a contact: "Ana <ana@…>", "mailto:ana@…". */
export function normalizeEmail(text) {
  return normalizeIdentifier(text)
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto:/, '')
    .replace(/’/g, "'")
    .trim();
}

export function isValidEmail(normalizedEmail) {
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}

/** Returns the digits of `text` in ASCII. Arabic and Persian number pads type their own digits. */
export function normalizeSignInCode(text) {
  return normalizeIdentifier(text)
    .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}
