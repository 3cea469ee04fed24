import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { convertToFailure } from '../api/failure';

import { selectIsOnline } from './deviceSlice';
import { selectUserId } from './sessionSlice';

/** Each feature injects its endpoints. Replies are not cached: a block or Find me can invalidate them. */
export const serverApi = createApi({
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Builds an endpoint from an api/ function. Its `error` is a failure, as in api/failure.js. */
export function defineEndpoint(sendRequest) {
  return {
    async queryFn(argument, { extra: services, getState }) {
      if (!selectIsOnline(getState())) {
        return { error: { reason: 'offline' } };
      }
      const userId = selectUserId(getState());
      const outcome = await settleRequest(() => sendRequest(services, argument));
      // A reply that outlives its session must not reach the state of the next account.
      const hasSessionEnded = userId !== null && userId !== selectUserId(getState());
      return hasSessionEnded ? { error: { reason: 'signed_out' } } : outcome;
    },
  };
}

/** Returns a thunk that runs a mutation outside a component and resolves to `{ data, error }`. */
export function runMutation(endpoint, argument) {
  return endpoint.initiate(argument, { track: false });
}

async function settleRequest(sendRequest) {
  try {
    return { data: (await sendRequest()) ?? null };
  } catch (error) {
    return { error: convertToFailure(error) };
  }
}
