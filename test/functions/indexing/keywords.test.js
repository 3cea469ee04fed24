import { extractKeywords } from '../../../functions/src/indexing/keywords.js';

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
