import { useSelector } from 'react-redux';

import { useDeleteAccountMutation } from '../../store/authEndpoints';
import { selectIsOnline } from '../../store/deviceSlice';
import { describeFailure } from '../../utils/failureMessages';

export function useAccountDeletion() {
  const isOnline = useSelector(selectIsOnline);
  // The fixed key shares the request between the screen that starts it and the one that follows it.
  const [deleteAccount, { error, isLoading, isSuccess }] = useDeleteAccountMutation({
    fixedCacheKey: 'deletion',
  });
  return {
    deleteAccount,
    isDeleting: isLoading || isSuccess,
    errorMessage: isOnline ? describeFailure(error) : 'Connect to delete your account',
  };
}
