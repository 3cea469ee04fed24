import { createAction } from '@reduxjs/toolkit';

import { selectUserId } from './sessionSlice';

/**
 * Wraps an api/ listener. `subscription(params)` is a thunk that starts it and returns the
 * unsubscribe function. It dispatches `subscription.received` with `{ ...params, data }` and
 * `subscription.failed` with `{ ...params, failure }`.
 */
export function createSubscription(typePrefix, subscribeToSource) {
  const received = createAction(`${typePrefix}/received`);
  const failed = createAction(`${typePrefix}/failed`);
  const startSubscription = (params) => (dispatch, getState, services) =>
    subscribeToSource(
      services,
      { ...params, userId: selectUserId(getState()) },
      {
        onData: (data) => dispatch(received({ ...params, data })),
        onFailure: (failure) => dispatch(failed({ ...params, failure })),
      },
    );
  return Object.assign(startSubscription, { received, failed });
}
