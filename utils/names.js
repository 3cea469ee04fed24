export const DELETED_USER_NAME = 'Deleted user';

const splitWords = (name) => name.split(/\s+/).filter(Boolean);

export function getFirstName(name) {
  return splitWords(name)[0];
}

export function getInitials(name) {
  return splitWords(name)
    .slice(0, 2)
    .map((word) => String.fromCodePoint(word.codePointAt(0)).toUpperCase())
    .join('');
}
