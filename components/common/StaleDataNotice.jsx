import { describeFailure } from '../../utils/failureMessages';

import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';

/** Says why data that is on screen has stopped updating. Renders nothing without a `failure`. */
export function StaleDataNotice({ failure, offlineConsequence, onRetry }) {
  if (failure && failure.reason !== 'offline') {
    return (
      <Notice
        message={describeFailure(failure)}
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    );
  }
  return <OfflineNotice consequence={offlineConsequence} />;
}
