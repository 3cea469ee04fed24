import { HOURLY_LIMITS } from '../../functions/common/limits';
import { isSearchRevoked } from '../../store/searchSlice';
import { describeCause, describeRetryDelay } from '../../utils/failureMessages';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { FailureState } from '../common/FailureState';
import { Skeleton, SkeletonBar, SkeletonRow } from '../common/Skeleton';
import { Stack } from '../common/Stack';

/** What Results shows in the absence of result cards. */
export function ResultsPlaceholder({ isLoading, failure, onRetry, onEdit }) {
  const editAction = { label: 'Edit search', onPress: onEdit };
  if (isLoading) {
    return (
      <Skeleton label="Searching" count={3}>
        <Card>
          <Stack>
            <SkeletonRow avatarSize={60} />
            <SkeletonBar />
            <SkeletonBar width="70%" />
            <SkeletonBar width="50%" height={24} />
          </Stack>
        </Card>
      </Skeleton>
    );
  }
  if (!failure) {
    return (
      <EmptyState
        icon="search"
        pastel="yellow"
        title="No one fits yet"
        message="Try describing what they have done or know"
        action={editAction}
      />
    );
  }
  if (failure.reason === 'rate_limited') {
    return (
      <EmptyState
        icon="hourglass"
        pastel="purple"
        title={describeCause(failure)}
        message={`You get ${HOURLY_LIMITS.search} searches an hour. ${describeRetryDelay(failure)} Recent searches still open.`}
        action={{ label: 'Back to Search', onPress: onEdit }}
      />
    );
  }
  if (isSearchRevoked(failure)) {
    return (
      <EmptyState
        icon="lock-closed"
        pastel="blue"
        title="These results are closed"
        message={describeCause(failure)}
        action={editAction}
      />
    );
  }
  return <FailureState title="That search didn’t finish" failure={failure} onRetry={onRetry} />;
}
