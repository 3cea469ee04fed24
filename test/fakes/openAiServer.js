import { once } from 'node:events';

import express from 'express';

import { embedWords, rankByWords } from './fakeMatcher.js';

export function buildEmbeddingsReply({ input }) {
  return { data: input.map((text, index) => ({ index, embedding: embedWords(text) })) };
}

export function buildCompletionReply(content, choiceFields) {
  return {
    choices: [{ message: { content, refusal: null }, finish_reason: 'stop', ...choiceFields }],
  };
}

export function parseRankRequest({ messages }) {
  return JSON.parse(messages.at(-1).content);
}

/** Starts an OpenAI-compatible API on loopback. Its two `handle…` properties can be replaced. */
export async function startOpenAiServer() {
  const provider = {
    requests: [],
    handleEmbeddings: (body, response) => response.json(buildEmbeddingsReply(body)),
    handleCompletion: (body, response) =>
      response.json(buildCompletionReply(JSON.stringify(rankByWords(parseRankRequest(body))))),
  };
  const createRoute =
    (handlerName) =>
    ({ body, headers }, response) => {
      provider.requests.push({ body, headers });
      return provider[handlerName](body, response);
    };

  const server = express()
    .use(express.json({ limit: '5mb' }))
    .post('/v1/embeddings', createRoute('handleEmbeddings'))
    .post('/v1/chat/completions', createRoute('handleCompletion'))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(provider, {
    environment: {
      AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      AI_API_KEY: 'test-key',
      AI_EMBEDDING_MODEL: 'word-overlap',
      AI_RERANK_MODEL: 'test-model',
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
