import type {
  AccountUpdate,
  DeletionPreview,
  PasswordChange,
  PasswordStatus,
  User,
} from '@trail-camera/contract/accounts';
import { api } from '../../api/api';
import { updateCacheOnSuccess } from '../../offline/cacheActions';
import { userUpdated } from '../../store/sessionSlice';

const storeUser = updateCacheOnSuccess((user: User) => (dispatch) => void dispatch(userUpdated(user)));

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateAccount: build.mutation<User, AccountUpdate>({
      query: (body) => ({ url: '/account', method: 'PATCH', body }),
      onQueryStarted: storeUser,
    }),
    getPasswordStatus: build.query<PasswordStatus, void>({
      query: () => '/account/password',
      keepUnusedDataFor: 0,
    }),
    changePassword: build.mutation<User, PasswordChange>({
      query: (body) => ({ url: '/account/password', method: 'PUT', body }),
      onQueryStarted: storeUser,
    }),
    resendVerification: build.mutation<null, void>({
      query: () => ({ url: '/account/email-verification', method: 'POST' }),
    }),
    getDeletionPreview: build.query<DeletionPreview, void>({
      query: () => '/account/deletion-preview',
      providesTags: ['locations', 'members'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useUpdateAccountMutation,
  useGetPasswordStatusQuery,
  useChangePasswordMutation,
  useResendVerificationMutation,
  useGetDeletionPreviewQuery,
} = accountApi;
