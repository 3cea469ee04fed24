/** Wraps `embedTexts` so that it embeds only the texts that the Map `cache` lacks. */
export function cacheEmbeddings(embedTexts, cache) {
  return async (texts, options) => {
    const missingTexts = [...new Set(texts)].filter((text) => !cache.has(text));
    if (missingTexts.length > 0) {
      const vectors = await embedTexts(missingTexts, options);
      missingTexts.forEach((text, index) => cache.set(text, Float32Array.from(vectors[index])));
    }
    return texts.map((text) => Array.from(cache.get(text)));
  };
}
