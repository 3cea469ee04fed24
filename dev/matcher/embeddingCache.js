import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createHashId } from '../../functions/src/hashId.js';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../.cache/vectors');

/**
 * Wraps `embedTexts` so that it embeds each text once for `modelName`. The cache is on disk
 * because indexing, search and the evaluation run in separate processes.
 */
export function cacheEmbeddings(modelName, embedTexts) {
  const vectorsByText = new Map();
  const getFilePath = (text) => path.join(CACHE_DIRECTORY, createHashId(modelName, text));

  return async (texts, options) => {
    const unloadedTexts = [...new Set(texts)].filter((text) => !vectorsByText.has(text));
    const newTexts = unloadedTexts.filter((text) => !existsSync(getFilePath(text)));
    if (newTexts.length > 0) {
      const vectors = await embedTexts(newTexts, options);
      newTexts.forEach((text, index) => writeVector(getFilePath(text), vectors[index]));
    }
    unloadedTexts.forEach((text) => vectorsByText.set(text, readVector(getFilePath(text))));
    return texts.map((text) => Array.from(vectorsByText.get(text)));
  };
}

// The rename keeps another process from reading a partly written file.
function writeVector(filePath, vector) {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(`${filePath}.${process.pid}`, Float32Array.from(vector));
  renameSync(`${filePath}.${process.pid}`, filePath);
}

function readVector(filePath) {
  return new Float32Array(Uint8Array.from(readFileSync(filePath)).buffer);
}
