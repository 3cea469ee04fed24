import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectRefreshCount } from '../store/deviceSlice';

/** Keeps a store subscription running while the component is mounted and `isEnabled`. */
export function useSubscription(startSubscription, params = {}, isEnabled = true) {
  const dispatch = useDispatch();
  const refreshCount = useSelector(selectRefreshCount);
  // Compared by value, so that a caller can pass an object literal.
  const serializedParams = JSON.stringify(params);

  useEffect(
    () => (isEnabled ? dispatch(startSubscription(JSON.parse(serializedParams))) : undefined),
    [dispatch, startSubscription, serializedParams, isEnabled, refreshCount],
  );
}
