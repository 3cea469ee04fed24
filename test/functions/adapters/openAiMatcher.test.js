import { createOpenAiMatcher } from '../../../functions/src/adapters/openAiMatcher.js';
import { readMatcherConfig } from '../../../functions/src/config.js';
import { embedWords } from '../../fakes/fakeMatcher.js';
import {
  buildCompletionReply,
  buildEmbeddingsReply,
  startOpenAiServer,
} from '../../fakes/openAiServer.js';

const RANK_REQUEST = {
  query: 'bees',
  candidates: [{ id: 1, answers: [{ answer: 'I keep bees.' }] }],
};
let provider;

beforeEach(async () => {
  provider = await startOpenAiServer();
});
afterEach(() => provider.close());

const createMatcher = (variables) =>
  createOpenAiMatcher(readMatcherConfig({ ...provider.environment, ...variables }));
const embedTexts = (texts) => createMatcher().embedTexts(texts, {});
const rankCandidates = (options = {}) => createMatcher().rankCandidates(RANK_REQUEST, options);

function failNextCompletion(status, { headers = {}, error = {} } = {}) {
  provider.handleCompletion = jest
    .fn(provider.handleCompletion)
    .mockImplementationOnce((body, response) =>
      response.status(status).set(headers).json({ error }),
    );
}

test('requests 768 floats with the configured key and model', async () => {
  await embedTexts(['bees']);

  expect(provider.requests).toMatchObject([
    {
      headers: { authorization: 'Bearer test-key' },
      body: { model: 'word-overlap', dimensions: 768, encoding_format: 'float' },
    },
  ]);
});

test.each([
  ['5,500 ASCII characters', 'a'.repeat(5500), 'a'.repeat(5500)],
  ['5,500 Amharic characters', 'ሰ'.repeat(5500), 'ሰ'.repeat(2666)],
  ['2,500 emoji', `a${'🐝'.repeat(2500)}`, `a${'🐝'.repeat(1999)}`],
])('sends at most 8,000 bytes of %s', async (_, text, expectedInput) => {
  await embedTexts([text]);

  expect(provider.requests[0].body.input).toEqual([expectedInput]);
});

test('returns vectors in input order when the reply is reversed', async () => {
  provider.handleEmbeddings = (body, response) =>
    response.json({ data: buildEmbeddingsReply(body).data.reverse() });

  expect(await embedTexts(['bees', 'cello'])).toEqual([embedWords('bees'), embedWords('cello')]);
});

test.each([
  ['a vector of another dimension', [{ index: 0, embedding: Array(1536).fill(1) }]],
  ['no vector', []],
])('rejects a reply with %s', async (_, data) => {
  provider.handleEmbeddings = (body, response) => response.json({ data });

  await expect(embedTexts(['bees'])).rejects.toMatchObject({ name: 'ZodError' });
});

test('returns the parsed ranking', async () => {
  expect(await rankCandidates()).toMatchObject({ people: [{ id: 1, score: 9 }] });
});

test('requests strict structured output', async () => {
  await rankCandidates();

  expect(provider.requests[0].body).toMatchObject({
    response_format: {
      json_schema: { strict: true, schema: { required: ['people'], additionalProperties: false } },
    },
  });
});

test('asks the provider not to store the completion', async () => {
  await rankCandidates();

  expect(provider.requests[0].body.store).toBe(false);
});

test('omits the store parameter when configured to', async () => {
  await createMatcher({ AI_OMIT_STORE_PARAMETER: 'true' }).rankCandidates(RANK_REQUEST, {});

  expect(provider.requests[0].body).not.toHaveProperty('store');
});

test.each([
  ['truncated', { finish_reason: 'length' }, 'length'],
  ['refused', { message: { refusal: 'No' } }, 'refusal'],
])('rejects a %s completion', async (_, choiceFields, code) => {
  provider.handleCompletion = (body, response) =>
    response.json(buildCompletionReply('{"people":[]}', choiceFields));

  await expect(rankCandidates()).rejects.toMatchObject({ code });
});

test('retries after HTTP 429', async () => {
  failNextCompletion(429);

  expect(await rankCandidates()).toHaveProperty('people');
});

test('rejects after three retries of HTTP 429', async () => {
  provider.handleCompletion = (body, response) => response.status(429).json({ error: {} });

  await expect(rankCandidates()).rejects.toMatchObject({ status: 429 });

  expect(provider.requests).toHaveLength(4);
});

test('stops waiting for Retry-After at the caller’s deadline', async () => {
  failNextCompletion(429, { headers: { 'Retry-After': '600' } });

  await expect(rankCandidates({ signal: AbortSignal.timeout(500) })).rejects.toThrow(/abort/i);
});

test.each([
  [500, { type: 'server_error' }],
  [429, { type: 'insufficient_quota', code: 'insufficient_quota' }],
  [429, { type: 'insufficient_quota', code: 'credit_balance_exhausted' }],
])('does not retry HTTP %d with %j', async (status, error) => {
  failNextCompletion(status, { error });

  await expect(rankCandidates()).rejects.toMatchObject({ status });
});
