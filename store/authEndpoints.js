import { deleteAccount } from '../api/account';
import {
  ensureUser,
  requestCode,
  signInWithApple,
  signInWithCode,
  signInWithGoogle,
} from '../api/auth';

import { defineEndpoint, serverApi } from './serverApi';

export const authApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation(defineEndpoint(requestCode)),
    signInWithCode: build.mutation(defineEndpoint(signInWithCode)),
    signInWithApple: build.mutation(defineEndpoint(signInWithApple)),
    signInWithGoogle: build.mutation(defineEndpoint(signInWithGoogle)),
    ensureUser: build.mutation(defineEndpoint(ensureUser)),
    deleteAccount: build.mutation(defineEndpoint(deleteAccount)),
  }),
});

export const {
  useRequestCodeMutation,
  useSignInWithCodeMutation,
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
  useDeleteAccountMutation,
} = authApi;
