import {
  getFirstPromptLine,
  meetsFindabilityThreshold,
} from '../../../functions/common/profile.js';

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
