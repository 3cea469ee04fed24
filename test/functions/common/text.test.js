import {
  getFirstPromptLine,
  meetsFindabilityThreshold,
} from '../../../functions/common/profile.js';
import { normalizeRoomCode } from '../../../functions/common/roomCode.js';
import { findQuote } from '../../../functions/common/search.js';
import { normalizeSignInCode } from '../../../functions/common/signIn.js';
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

test.each([
  ['two answers', ['a', '', 'b'], '', true],
  ['one answer', ['a', '', ''], '', false],
  ['answers of spaces and line breaks', ['a', ' \n ', '\t'], '', false],
  ['200 characters of long text', ['', '', ''], 'a'.repeat(200), true],
  ['199 characters of padded long text', ['', '', ''], ` ${'a'.repeat(199)} `, false],
])('findability with %s', (_, promptAnswers, longText, isExpectedFindable) => {
  expect(meetsFindabilityThreshold({ promptAnswers, longText })).toBe(isExpectedFindable);
});

test('the first prompt line comes from the first non-empty answer', () => {
  const profile = { promptAnswers: [' ', 'Bees\nand honey', 'Mead'], longText: '' };

  expect(getFirstPromptLine(profile)).toBe('Bees');
});

test.each([' 012 345\n', '012-345', '０１２３４５', '٠١٢٣٤٥', '012345 is your Somewho code'])(
  'normalizeSignInCode(%j) is 012345',
  (text) => {
    expect(normalizeSignInCode(text)).toBe('012345');
  },
);

test.each([
  ' p4t-n8r ',
  'P4T – N8R',
  '“P4TN8R”.',
  'ｐ４ｔｎ８ｒ',
  'somewho://join/P4TN8R',
  'https://functions.example/invite/p4tn8r/?utm_source=slide',
  'Join “Makers” on Somewho with the code P4TN8R: https://functions.example/invite/P4TN8R',
])('normalizeRoomCode(%j) is P4TN8R', (text) => {
  expect(normalizeRoomCode(text)).toBe('P4TN8R');
});

test.each([
  ["I'M  A\nmaker", 'I’m a Maker'],
  ['“c++ (daily)”', 'C++ (daily)'],
  ['art', null],
  ['.*', null],
  ['', null],
])('findQuote finds %j as %j', (quote, expectedText) => {
  const text = 'I’m a Maker who started with C++ (daily).';

  const range = findQuote(text, quote);

  expect(range && text.slice(range.startIndex, range.endIndex)).toBe(expectedText);
});
