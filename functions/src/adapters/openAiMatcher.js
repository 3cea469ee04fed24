import { setTimeout as delay } from 'node:timers/promises';

import { OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import pRetry from 'p-retry';
import { z } from 'zod';

import { EMBEDDING_DIMENSION } from '../../common/limits.js';
import { buildRerankMessages, rankingSchema } from '../search/rerankPrompt.js';

const RESPONSE_FORMAT = zodResponseFormat(rankingSchema, 'ranking');
// OpenAI refuses an input of over 8,192 tokens, and a token is at least one byte.
const MAX_EMBEDDING_INPUT_BYTES = 8000;

// Some providers ignore the `dimensions` parameter, and some omit `index` where it is 0.
const embeddingSchema = z.object({
  index: z.number().default(0),
  embedding: z.array(z.number()).length(EMBEDDING_DIMENSION),
});

/** Returns a Matcher on an OpenAI-compatible API. The caller's `signal` is the only deadline. */
export function createOpenAiMatcher(config) {
  const { baseUrl, apiKey, embeddingModel, rerankModel, similarityFloor, batchSize } = config;
  // The SDK's own retries would also wait out a server error, which should fall back at once.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });

  return {
    embeddingModel,
    similarityFloor,
    batchSize,

    async embedTexts(texts, { signal }) {
      const body = {
        model: embeddingModel,
        input: texts.map(truncateEmbeddingInput),
        dimensions: EMBEDDING_DIMENSION,
        // Under its default, base64, the SDK silently misreads a provider that returns floats.
        encoding_format: 'float',
      };
      const { data } = await retryRateLimited(
        () => client.embeddings.create(body, { signal }),
        signal,
      );
      return z
        .array(embeddingSchema)
        .length(texts.length)
        .parse(data)
        .sort((first, second) => first.index - second.index)
        .map(({ embedding }) => embedding);
    },

    async rankCandidates(request, { signal }) {
      // No temperature or max_tokens: reasoning models reject both.
      const body = {
        model: rerankModel,
        messages: buildRerankMessages(request),
        response_format: RESPONSE_FORMAT,
        reasoning_effort: config.reasoningEffort,
        store: config.omitsStoreParameter ? undefined : false,
      };
      const { choices } = await retryRateLimited(
        () => client.chat.completions.create(body, { signal }),
        signal,
      );
      const [{ message, finish_reason: finishReason }] = choices;
      if (message.refusal || finishReason !== 'stop') {
        const code = message.refusal ? 'refusal' : finishReason;
        throw Object.assign(new Error(`completion ended with "${code}"`), { code });
      }
      return JSON.parse(message.content);
    },
  };
}

function truncateEmbeddingInput(text) {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_EMBEDDING_INPUT_BYTES));
  return text.slice(0, read);
}

// OpenAI also answers 429 for an exhausted balance or spending limit, which no retry fixes.
function isRateLimited(error) {
  return error.status === 429 && error.type !== 'insufficient_quota';
}

/** Repeats `sendRequest` after an HTTP 429, unless `signal` aborts first. */
function retryRateLimited(sendRequest, signal) {
  return pRetry(sendRequest, {
    signal,
    // A refused request counts against the quota too, so more retries would prolong an overload.
    retries: 3,
    minTimeout: 500,
    randomize: true,
    shouldRetry: ({ error }) => isRateLimited(error),
    async onFailedAttempt({ error }) {
      if (isRateLimited(error)) {
        const retryAfterSeconds = Number(error.headers.get('retry-after')) || 0;
        await delay(retryAfterSeconds * 1000, undefined, { signal });
      }
    },
  });
}
