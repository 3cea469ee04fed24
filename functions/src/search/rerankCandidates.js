import { MAX_REASON_LENGTH, MAX_RESULT_COUNT } from '../../common/limits.js';
import { listAnswers } from '../../common/profile.js';
import { FALLBACK_REASON } from '../../common/search.js';
import { normalizeLine, truncateText } from '../../common/text.js';
import { logFailure } from '../logFailure.js';
import { runWithTimeout } from '../runWithTimeout.js';

import { MAX_SCORE, MIN_FITTING_SCORE, rankingSchema } from './rerankPrompt.js';
import { verifyEvidence } from './verifyEvidence.js';

/**
 * Has the model score `candidates`, which are in similarity order, until the time `deadline`.
 * Returns the matches by score, followed by the closest candidates that the model failed to score.
 */
export async function rerankCandidates(matcher, { query, candidates, deadline }) {
  const batchRankings = await Promise.all(
    splitIntoBatches(candidates, matcher.batchSize).map((batch) =>
      rankBatch(matcher, { query, batch, deadline }),
    ),
  );
  const rankings = new Map(batchRankings.flat());

  const confirmedMatches = candidates
    .filter((candidate) => rankings.get(candidate)?.score >= MIN_FITTING_SCORE)
    .map((candidate) => buildMatch(candidate.profile, rankings.get(candidate)))
    .sort((first, second) => second.score - first.score);
  const fallbackMatches = candidates
    .filter((candidate) => !candidate.needsConfirmation)
    .slice(0, MAX_RESULT_COUNT)
    .filter((candidate) => !rankings.get(candidate))
    .map(({ profile }) => ({ profile, score: 0, reason: FALLBACK_REASON, evidence: [] }));

  return {
    matches: [...confirmedMatches, ...fallbackMatches].slice(0, MAX_RESULT_COUNT),
    isFallback: confirmedMatches.length === 0 && fallbackMatches.length > 0,
  };
}

/** Returns what the model sees of each candidate: a batch-local number and the profile text. */
export function describeCandidates(batch) {
  return batch.map(({ profile }, index) => ({ id: index + 1, answers: listAnswers(profile) }));
}

// Round-robin: the closest candidates are the likeliest to fit, and a fit costs the most output
// tokens, so consecutive slices would make the first batch much slower than the others.
function splitIntoBatches(candidates, batchSize) {
  const batchCount = Math.ceil(candidates.length / batchSize);
  return Array.from({ length: batchCount }, (_, batchIndex) =>
    candidates.filter((candidate, index) => index % batchCount === batchIndex),
  );
}

/** Returns [candidate, ranking] pairs. A ranking is undefined where the model gave no valid one. */
async function rankBatch(matcher, { query, batch, deadline }) {
  try {
    const output = await runWithTimeout(Math.max(deadline - Date.now(), 1), (signal) =>
      matcher.rankCandidates({ query, candidates: describeCandidates(batch) }, { signal }),
    );
    const { people } = rankingSchema.parse(output);
    const validRankings = people.filter(({ score }) => score >= 0 && score <= MAX_SCORE);
    return batch.map((candidate, index) => [
      candidate,
      validRankings.find(({ id }) => id === index + 1),
    ]);
  } catch (error) {
    logFailure('matcher.rankCandidates', error);
    return [];
  }
}

function buildMatch(profile, ranking) {
  const claimedEvidence = ranking.evidence.map(([label = '', quote = '']) => ({ label, quote }));
  const evidence = verifyEvidence(claimedEvidence, profile);
  const reason = truncateText(normalizeLine(ranking.reason), MAX_REASON_LENGTH);
  const isReasonSupported = evidence.length > 0 && reason !== '';
  return {
    profile,
    score: ranking.score,
    reason: isReasonSupported ? reason : FALLBACK_REASON,
    evidence,
  };
}
