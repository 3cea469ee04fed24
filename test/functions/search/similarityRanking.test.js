import { rankBySimilarity } from '../../../functions/src/search/similarityRanking.js';

const SIMILARITY_FLOOR = 0.3;
const buildNeighbor = (userId, similarity) => ({ userId, similarity });

test('ranks a user by their best vector, not by their number of vectors', () => {
  const neighbors = [
    buildNeighbor('ana', 0.6),
    buildNeighbor('ana', 0.5),
    buildNeighbor('ben', 0.7),
  ];

  expect(rankBySimilarity([neighbors], SIMILARITY_FLOOR)).toEqual(['ben', 'ana']);
});

// Ana is absent from the second list, where she counts as (0.7 + 0.3) / 2 = 0.5.
test.each([
  [0.85, ['ben', 'ana']],
  [0.95, ['ana', 'ben']],
])('ranks one similarity of %d against two of 0.7 as %j', (similarity, expectedIds) => {
  const neighborLists = [
    [buildNeighbor('ana', similarity), buildNeighbor('ben', 0.7)],
    [buildNeighbor('ben', 0.7)],
  ];

  expect(rankBySimilarity(neighborLists, SIMILARITY_FLOOR)).toEqual(expectedIds);
});

test('ignores a query sentence that has no neighbour', () => {
  const neighbors = [buildNeighbor('ana', 0.5), buildNeighbor('ben', 0.7)];

  expect(rankBySimilarity([neighbors, []], SIMILARITY_FLOOR)).toEqual(['ben', 'ana']);
});
