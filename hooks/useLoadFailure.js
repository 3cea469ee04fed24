import { useDispatch, useSelector } from 'react-redux';

import { refreshRequested, selectIsOnline } from '../store/deviceSlice';

const OFFLINE_FAILURE = { reason: 'offline' };

/** Returns why subscribed data has not arrived, if that is known, and a function to try again. */
export function useLoadFailure(subscriptionFailure) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  return {
    failure: isOnline ? subscriptionFailure : OFFLINE_FAILURE,
    retryLoad: () => dispatch(refreshRequested()),
  };
}
