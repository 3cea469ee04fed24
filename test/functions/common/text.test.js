import { getTextLength, normalizeText, truncateText } from '../../../functions/common/text.js';

test.each([
  ['Hi \uD83D', 'Hi'],
  ['\uDE00Hi', 'Hi'],
  ['😀\uD83D😀\uDE00', '😀😀'],
  [' \uD83D ', ''],
])('normalizeText(%j) removes the lone surrogates', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  ['Ine\u0302s', 4],
  [' a\r\nb ', 3],
  [' \n\u200B\u3164', 0],
  ['\u1112\u1161\u11AB', 1],
  ['😀', 2],
])('getTextLength(%j) is %d', (text, expectedLength) => {
  expect(getTextLength(text)).toBe(expectedLength);
});

test.each([
  ['one two three', 13, 'one two three'],
  ['one two three', 12, 'one two…'],
  ['😀😀😀', 4, '😀…'],
])('truncateText(%j, %d) is %j', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});
