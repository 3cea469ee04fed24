import { extractKeywords } from '../../../functions/src/indexing/keywords.js';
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

test.each([
  ['Someone in São Paulo', ['sao', 'paulo']],
  ['Tromsø, Łódź, Straße, İzmir', ['tromso', 'lodz', 'strasse', 'izmir']],
  ['C++, C# and C', ['c++', 'c#', 'c']],
  ['Lisbon’s type\u00ADfaces', ['lisbon', 'typefaces']],
  ['ＲＵＳＴ/Go', ['rust', 'go']],
  ['京都でC++', ['京都', 'で', 'c++']],
])('extractKeywords(%j)', (text, expectedKeywords) => {
  expect(extractKeywords(text)).toEqual(expectedKeywords);
});
