import type { CreatedInvite, Invite, InvitePreview } from '@trail-camera/contract/invites';
import type { Location, PartnerRole } from '@trail-camera/contract/locations';
import { api } from '../../api/api';
import { storeLocation, updateCacheOnSuccess } from '../../offline/cacheActions';

const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.query<Invite[], string>({
      query: (locationId) => `/locations/${locationId}/invites`,
      providesTags: ['invites'],
    }),
    createInvite: build.mutation<CreatedInvite, { locationId: string; role: PartnerRole }>({
      query: ({ locationId, role }) => ({
        url: `/locations/${locationId}/invites`,
        method: 'POST',
        body: { role },
      }),
      invalidatesTags: ['invites'],
    }),
    revokeInvite: build.mutation<null, { locationId: string; inviteId: string }>({
      query: ({ locationId, inviteId }) => ({
        url: `/locations/${locationId}/invites/${inviteId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['invites'],
    }),
    previewInvite: build.query<InvitePreview, string>({
      query: (token) => ({ url: '/invites/preview', method: 'POST', body: { token } }),
      // A link that is opened again may have been used in the meantime.
      keepUnusedDataFor: 0,
    }),
    acceptInvite: build.mutation<Location, string>({
      query: (token) => ({ url: '/invites/accept', method: 'POST', body: { token } }),
      onQueryStarted: updateCacheOnSuccess(storeLocation),
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useCreateInviteMutation,
  useListInvitesQuery,
  usePreviewInviteQuery,
  useRevokeInviteMutation,
} = invitesApi;
