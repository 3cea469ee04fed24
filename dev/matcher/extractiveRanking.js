import { stemmer } from 'stemmer';

import { MAX_REASON_LENGTH } from '../../functions/common/limits.js';
import { truncateText } from '../../functions/common/text.js';
import { extractKeywords } from '../../functions/src/indexing/keywords.js';
import { splitSentences } from '../../functions/src/indexing/sentences.js';
import { MAX_SCORE, MIN_FITTING_SCORE } from '../../functions/src/search/rerankPrompt.js';
import { computeDotProduct } from './vectors.js';

// Relevance is sentence similarity, plus this weight times the share of query words in the text.
const WORD_OVERLAP_WEIGHT = 0.35;
const MIN_FITTING_RELEVANCE = 0.58;
const MAX_RELEVANCE = 1 + WORD_OVERLAP_WEIGHT;
const EXCLUSION_PATTERN = /,? (?:but not|but no|except|excluding) /i;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:\+\+|#)?/gu;

const extractStems = (text) => extractKeywords(text).map(stemmer);

/** Scores one candidate without a language model. The reason quotes their best sentence. */
export async function rankCandidate(embedSentences, query, { id, answers }) {
  const [requirement, exclusion = ''] = query.split(EXCLUSION_PATTERN);
  const text = answers.map(({ answer }) => answer).join('\n');
  const sentences = splitSentences(text);
  const sentenceVectors = await embedSentences(sentences);
  const similarityRows = (await embedSentences(splitSentences(requirement))).map((queryVector) =>
    sentenceVectors.map((sentenceVector) => computeDotProduct(queryVector, sentenceVector)),
  );

  const bestSimilarities = similarityRows.map((row) => Math.max(...row));
  const relevance = computeRelevance(bestSimilarities, requirement, text);
  const isFitting = relevance >= MIN_FITTING_RELEVANCE && computeOverlap(exclusion, text) < 1;
  if (!isFitting) {
    return { id, score: 0, reason: '', evidence: [] };
  }

  const sentenceRelevances = sentences.map((sentence, index) => {
    const similarities = similarityRows.map((row) => row[index]);
    return computeRelevance(similarities, requirement, sentence);
  });
  const bestSentence = sentences[sentenceRelevances.indexOf(Math.max(...sentenceRelevances))];
  return {
    id,
    score: convertToScore(relevance),
    reason: `“${truncateText(bestSentence, MAX_REASON_LENGTH - 2)}”`,
    evidence: buildEvidence(requirement, bestSentence, text),
  };
}

function computeRelevance(similarities, requirement, text) {
  const meanSimilarity = similarities.reduce((sum, value) => sum + value / similarities.length, 0);
  return meanSimilarity + WORD_OVERLAP_WEIGHT * computeOverlap(requirement, text);
}

/** Returns the share of the words of `phrase` that `text` contains in any inflection. */
function computeOverlap(phrase, text) {
  const phraseStems = extractStems(phrase);
  const textStems = new Set(extractStems(text));
  return phraseStems.filter((stem) => textStems.has(stem)).length / Math.max(phraseStems.length, 1);
}

function convertToScore(relevance) {
  const margin = (relevance - MIN_FITTING_RELEVANCE) / (MAX_RELEVANCE - MIN_FITTING_RELEVANCE);
  return MIN_FITTING_SCORE + Math.min(margin, 1) * (MAX_SCORE - MIN_FITTING_SCORE);
}

function buildEvidence(requirement, bestSentence, text) {
  const words = `${bestSentence} ${text}`.match(WORD_PATTERN);
  const sharedWords = extractStems(requirement)
    .map((stem) => words.find((word) => extractStems(word).includes(stem)))
    .filter(Boolean);
  if (sharedWords.length === 0) {
    return [{ label: 'Close in meaning', quote: bestSentence }];
  }
  return sharedWords.map((word) => ({ label: word[0].toUpperCase() + word.slice(1), quote: word }));
}
