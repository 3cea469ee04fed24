import { splitSentences } from '../../../functions/src/indexing/sentences.js';

test.each([
  ['I keep bees. I sell honey!\nLeeds', ['I keep bees.', 'I sell honey!', 'Leeds']],
  ['i keep bees. i like e.g. mead', ['i keep bees.', 'i like e.g. mead']],
  ['京都に住んでいます。陶芸家です。', ['京都に住んでいます。', '陶芸家です。']],
  ['Bees.\n---\nBees.', ['Bees.']],
])('splitSentences(%j)', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});

test('splitSentences joins adjacent sentences past maxCount', () => {
  expect(splitSentences('One! Two! Three! Four! Five!', 2)).toEqual([
    'One! Two!',
    'Three! Four! Five!',
  ]);
});
