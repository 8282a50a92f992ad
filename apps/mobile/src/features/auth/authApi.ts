import type { Credentials, MagicLinkRequest, Registration, Session } from '@trail-camera/contract/accounts';
import { api } from '../../api/api';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    register: build.mutation<Session, Registration>({
      query: (body) => ({ url: '/auth/register', method: 'POST', body }),
    }),
    signIn: build.mutation<Session, Credentials>({
      query: (body) => ({ url: '/auth/sign-in', method: 'POST', body }),
    }),
    sendMagicLink: build.mutation<null, MagicLinkRequest>({
      query: (body) => ({ url: '/auth/magic-link', method: 'POST', body }),
    }),
    verifyEmail: build.mutation<null, string>({
      query: (token) => ({ url: '/account/email-verification/confirm', method: 'POST', body: { token } }),
      invalidatesTags: ['account', 'alertSettings'],
    }),
  }),
});

export const { useRegisterMutation, useSignInMutation, useSendMagicLinkMutation, useVerifyEmailMutation } =
  authApi;
