import { FailureState } from './FailureState';
import { Skeleton, SkeletonRow } from './Skeleton';

/** What a list shows without rows: loading, the failure, or `children` once it is known to be empty. */
export function ListPlaceholder({ subject, isLoaded, failure, onRetry, children }) {
  if (isLoaded) {
    return children;
  }
  if (failure) {
    return (
      <FailureState title={`Your ${subject} didn’t load`} failure={failure} onRetry={onRetry} />
    );
  }
  return (
    <Skeleton label={`Loading your ${subject}`} count={4}>
      <SkeletonRow avatarSize={52} isRound />
    </Skeleton>
  );
}
