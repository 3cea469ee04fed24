import { MIN_FINDABLE_ANSWER_COUNT, MIN_FINDABLE_LONG_TEXT_LENGTH } from './limits.js';
import { getTextLength, normalizeText } from './text.js';

export const PROFILE_PROMPTS = [
  'What do you do, and where?',
  'What can people ask you about?',
  'What are you working on right now?',
];
export const LONG_TEXT_PROMPT = 'More about you';

function getNonEmptyTexts(texts) {
  return texts.map(normalizeText).filter(Boolean);
}

export function meetsFindabilityThreshold({ promptAnswers, longText }) {
  return (
    getNonEmptyTexts(promptAnswers).length >= MIN_FINDABLE_ANSWER_COUNT ||
    getTextLength(longText) >= MIN_FINDABLE_LONG_TEXT_LENGTH
  );
}

export function buildIndexedText({ promptAnswers, longText }) {
  return getNonEmptyTexts([...promptAnswers, longText]).join('\n');
}

/** Returns `{ prompt, answer }` for each field that is filled in. */
export function listAnswers({ promptAnswers, longText }) {
  const answers = [...promptAnswers, longText];
  return [...PROFILE_PROMPTS, LONG_TEXT_PROMPT]
    .map((prompt, index) => ({ prompt, answer: normalizeText(answers[index]) }))
    .filter(({ answer }) => answer !== '');
}

/** Returns the first line of the first non-empty answer, or of `longText` if there is none. */
export function getFirstPromptLine(profile) {
  return buildIndexedText(profile).split('\n')[0].trim();
}

/** Converts the data of a `profiles` document to the form that the app and the functions use. */
export function parseProfile(data) {
  return {
    userId: data.user_id,
    displayName: data.display_name,
    photoUrl: data.photo_url ?? null,
    promptAnswers: data.prompt_answers,
    longText: data.long_text ?? '',
    findMe: data.find_me,
    indexState: data.index_state,
    roomIds: data.room_ids ?? [],
  };
}
