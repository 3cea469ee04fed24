import { useSelector } from 'react-redux';

import {
  MIN_FINDABLE_ANSWER_COUNT,
  MIN_FINDABLE_LONG_TEXT_LENGTH,
} from '../../functions/common/limits';
import { LONG_TEXT_PROMPT, meetsFindabilityThreshold } from '../../functions/common/profile';
import { selectOwnProfile, useRetryIndexingMutation } from '../../store/profileSlice';
import { describeFailure } from '../../utils/failureMessages';
import { Notice } from '../common/Notice';

const THRESHOLD_HINT = `You’re findable when at least ${MIN_FINDABLE_ANSWER_COUNT} prompts or ${MIN_FINDABLE_LONG_TEXT_LENGTH} characters of “${LONG_TEXT_PROMPT}” are filled in.`;

/** Says whether the user can be found with the text `draft`, and if not, why. */
export function FindabilityHint({ draft, onEditProfile }) {
  const profile = useSelector(selectOwnProfile);
  const [retryIndexing, { error, isLoading }] = useRetryIndexingMutation();

  if (!meetsFindabilityThreshold(draft)) {
    return (
      <Notice
        icon="eye-off-outline"
        title="Not findable yet."
        message={THRESHOLD_HINT}
        actions={onEditProfile && [{ label: 'Finish your profile', onPress: onEditProfile }]}
      />
    );
  }
  if (profile?.indexState === 'failed') {
    return (
      <Notice
        tone="danger"
        title="You’re not in search yet."
        message={describeFailure(error) ?? 'Your profile is saved, but we couldn’t add it.'}
        actions={[{ label: 'Try again', isBusy: isLoading, onPress: retryIndexing }]}
      />
    );
  }
  if (profile?.findMe === false) {
    return (
      <Notice
        tone="info"
        icon="eye-off-outline"
        title="Find me is off."
        message="Nobody can find you until you turn it on in Settings."
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="eye-outline"
      title="Enough to be found."
      message="More detail brings better matches."
    />
  );
}
