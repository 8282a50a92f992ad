import type { CreatedInvite, Invite, InvitePreview } from '@trail-camera/contract/invites';
import type { Location, PartnerRole } from '@trail-camera/contract/locations';
import { api, requestApi } from '../../api/api';
import { storeLocation, updateCacheOnSuccess } from '../../offline/cacheActions';

type InviteList = {
  invites: Invite[];
  /** An invite that was created after this time may be missing, however late the response arrived. */
  requestedAtMs: number;
};

const invitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.query<InviteList, string>({
      queryFn: async (locationId, queryApi) => {
        const requestedAtMs = Date.now();
        const result = await requestApi<Invite[]>({ url: `/locations/${locationId}/invites` }, queryApi);
        return result.error ? result : { data: { invites: result.data, requestedAtMs } };
      },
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
