import { findQuote } from '../../../functions/common/search.js';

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
