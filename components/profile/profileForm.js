import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_PROMPT_ANSWER_LENGTH,
} from '../../functions/common/limits';
import { LONG_TEXT_PROMPT, PROFILE_PROMPTS } from '../../functions/common/profile';
import { getTextLength } from '../../functions/common/text';
import { describeExcessLength } from '../../utils/describeExcessLength';

export const NAME_LABEL = 'Display name';
export const EMPTY_DRAFT = {
  displayName: '',
  promptAnswers: PROFILE_PROMPTS.map(() => ''),
  longText: '',
};

/** Returns why `draft` cannot be saved, or null if it can. */
export function describeInvalidField({ displayName, promptAnswers, longText }) {
  if (getTextLength(displayName) === 0) {
    return 'Add a display name to save your profile.';
  }
  const excesses = [
    [NAME_LABEL, describeExcessLength(displayName, MAX_DISPLAY_NAME_LENGTH)],
    ...PROFILE_PROMPTS.map((prompt, index) => [
      prompt,
      describeExcessLength(promptAnswers[index], MAX_PROMPT_ANSWER_LENGTH),
    ]),
    [LONG_TEXT_PROMPT, describeExcessLength(longText, MAX_LONG_TEXT_LENGTH)],
  ];
  const [label, message] = excesses.find(([, excess]) => excess) ?? [];
  return message ? `“${label}” is ${message}` : null;
}
