export const DELETED_USER_NAME = 'Deleted user';

const splitWords = (name) => name.split(/\s+/).filter(Boolean);

export function getFirstName(name) {
  return splitWords(name)[0];
}

/** Two letters of a script without capitals, such as Arabic, would read as a word, so it gets one. */
export function getInitials(name) {
  const [first = '', second = ''] = splitWords(name).map((word) =>
    String.fromCodePoint(word.codePointAt(0)).toUpperCase(),
  );
  return first === first.toLowerCase() ? first : first + second;
}
