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

function failNextCompletion(status, { headers = {}, code } = {}) {
  provider.handleCompletion = jest
    .fn(provider.handleCompletion)
    .mockImplementationOnce((body, response) =>
      response.status(status).set(headers).json({ error: { code } }),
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

test('requests strict structured output that is not stored', async () => {
  await rankCandidates();

  expect(provider.requests[0].body).toMatchObject({
    store: false,
    response_format: {
      json_schema: { strict: true, schema: { required: ['people'], additionalProperties: false } },
    },
  });
});

test('omits the store parameter when configured to', async () => {
  await createMatcher({ AI_OMIT_STORE_PARAMETER: 'true' }).rankCandidates(RANK_REQUEST, {});

  expect(provider.requests[0].body).not.toHaveProperty('store');
});

test.each([
  ['truncated', { finish_reason: 'length' }],
  ['refused', { message: { refusal: 'No' } }],
])('rejects a %s completion', async (_, choiceFields) => {
  provider.handleCompletion = (body, response) =>
    response.json(buildCompletionReply('{"people":[]}', choiceFields));

  await expect(rankCandidates()).rejects.toThrow('refused or incomplete');
});

test('retries after HTTP 429', async () => {
  failNextCompletion(429);

  expect(await rankCandidates()).toHaveProperty('people');
});

test('stops waiting for Retry-After at the caller’s deadline', async () => {
  failNextCompletion(429, { headers: { 'Retry-After': '600' } });

  await expect(rankCandidates({ signal: AbortSignal.timeout(500) })).rejects.toThrow(/abort/i);
});

test.each([
  [500, undefined],
  [429, 'insufficient_quota'],
])('does not retry HTTP %d with code %s', async (status, code) => {
  failNextCompletion(status, { code });

  await expect(rankCandidates()).rejects.toMatchObject({ status });
});
