import { computeNdcg, computeRecall } from '../../bench/eval/metrics.js';

test('recall counts only ids within the cutoff', () => {
  expect(computeRecall(['a', 'x', 'b'], ['a', 'b'], 2)).toBe(0.5);
});

test.each([
  [['a', 'x', 'y'], 1],
  [['x', 'y', 'a'], 0.5],
  [['x', 'y', 'z', 'a'], 0],
])('nDCG@3 of %j is %d', (rankedIds, expectedGain) => {
  expect(computeNdcg(rankedIds, ['a'], 3)).toBe(expectedGain);
});
