import { describeFailure, isConnectionFailure } from '../../utils/failureMessages';

import { EmptyState } from './EmptyState';

export function FailureState({ title, failure, onRetry }) {
  return (
    <EmptyState
      icon={isConnectionFailure(failure) ? 'cloud-offline' : 'alert-circle'}
      pastel="peach"
      title={title}
      message={describeFailure(failure)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
