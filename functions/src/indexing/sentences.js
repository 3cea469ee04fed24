// With the whole text, this stays within the 100 inputs that some providers allow a request.
const MAX_PROFILE_SENTENCE_COUNT = 96;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
// The segmenter continues a sentence when a full stop is followed by a lower-case letter, which is
// how many people type. The word length keeps abbreviations such as "e.g." and "vs." together.
const LOWER_CASE_BOUNDARY_PATTERN = /(?<=[\p{L}\p{N}]{4}\.)\s+/u;

/** Returns the distinct sentences of `text`. Past `maxCount`, adjacent ones are joined, not lost. */
export function splitSentences(text, maxCount = MAX_PROFILE_SENTENCE_COUNT) {
  const segments = Array.from(sentenceSegmenter.segment(text), ({ segment }) => segment.trim())
    .flatMap((segment) => segment.split(LOWER_CASE_BOUNDARY_PATTERN))
    .filter((segment) => /[\p{L}\p{N}]/u.test(segment));
  const sentences = [...new Set(segments)];

  const groupCount = Math.min(sentences.length, maxCount);
  const getGroupStart = (groupIndex) => Math.floor((groupIndex * sentences.length) / groupCount);
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    sentences.slice(getGroupStart(groupIndex), getGroupStart(groupIndex + 1)).join(' '),
  );
}
