import { getFirstPromptLine } from '../../common/profile.js';
import { truncateText } from '../../common/text.js';

const MAX_PROMPT_LINE_LENGTH = 200;

export function formatResult({ profile, reason, evidence }) {
  return {
    userId: profile.userId,
    displayName: profile.displayName,
    photoUrl: profile.photoUrl,
    firstPromptLine: truncateText(getFirstPromptLine(profile), MAX_PROMPT_LINE_LENGTH),
    reason,
    evidence,
  };
}
