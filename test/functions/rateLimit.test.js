import { consumeRateLimit } from '../../functions/src/rateLimit.js';
import { fillRateLimit, readRequestCount } from '../support/rateLimits.js';
import { countOutcomes, expectRefusal, setUpServer } from '../support/server.js';

const server = setUpServer();
const consumeSearch = (userId = 'ana') => consumeRateLimit(server.firestore, 'search', userId);

test('admits exactly the limit out of 40 concurrent requests', async () => {
  const requests = Array.from({ length: 40 }, () => consumeSearch());

  expect(await countOutcomes(requests)).toEqual({ fulfilled: 30, rate_limited: 10 });
});

test('reports the time until the oldest request leaves the window', async () => {
  await fillRateLimit(server, 'search', 'ana', { ageMinutes: 50 });

  const { details } = await consumeSearch().catch((error) => error);

  expect(details.retryAfterSeconds / 60).toBeCloseTo(10, 0);
});

test('drops requests that are over an hour old', async () => {
  await fillRateLimit(server, 'search', 'ana', { ageMinutes: 61 });

  await consumeSearch();

  expect(await readRequestCount(server, 'search', 'ana')).toBe(1);
});

test('does not count a refused request', async () => {
  await fillRateLimit(server, 'search', 'ana');

  await expectRefusal(consumeSearch(), 'rate_limited');

  expect(await readRequestCount(server, 'search', 'ana')).toBe(30);
});

test('counts each user separately', async () => {
  await fillRateLimit(server, 'search', 'ana');

  await consumeSearch('ben');

  expect(await readRequestCount(server, 'search', 'ben')).toBe(1);
});
