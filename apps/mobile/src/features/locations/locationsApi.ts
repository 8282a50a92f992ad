import type { Location, LocationInput, Member, PartnerRole } from '@trail-camera/contract/locations';
import { api } from '../../api/api';
import { removeLocation, storeLocation, updateCacheOnSuccess } from '../../offline/cacheActions';

type MemberReference = { locationId: string; userId: string };

const locationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Creates the location unless `locationId` is given. */
    saveLocation: build.mutation<Location, { locationId?: string; input: LocationInput }>({
      query: ({ locationId, input }) =>
        locationId
          ? { url: `/locations/${locationId}`, method: 'PUT', body: input }
          : { url: '/locations', method: 'POST', body: input },
      onQueryStarted: updateCacheOnSuccess(storeLocation),
    }),
    deleteLocation: build.mutation<null, string>({
      query: (locationId) => ({ url: `/locations/${locationId}`, method: 'DELETE' }),
      onQueryStarted: updateCacheOnSuccess((_result, locationId: string) => removeLocation(locationId)),
    }),
    leaveLocation: build.mutation<null, string>({
      query: (locationId) => ({ url: `/locations/${locationId}/membership`, method: 'DELETE' }),
      onQueryStarted: updateCacheOnSuccess((_result, locationId: string) => removeLocation(locationId)),
    }),
    listMembers: build.query<Member[], string>({
      query: (locationId) => `/locations/${locationId}/members`,
      providesTags: ['members'],
    }),
    setMemberRole: build.mutation<null, MemberReference & { role: PartnerRole }>({
      query: ({ locationId, userId, role }) => ({
        url: `/locations/${locationId}/members/${userId}`,
        method: 'PUT',
        body: { role },
      }),
      invalidatesTags: ['members'],
    }),
    revokeMember: build.mutation<null, MemberReference>({
      query: ({ locationId, userId }) => ({
        url: `/locations/${locationId}/members/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['members'],
    }),
  }),
});

export const {
  useDeleteLocationMutation,
  useLeaveLocationMutation,
  useListMembersQuery,
  useRevokeMemberMutation,
  useSaveLocationMutation,
  useSetMemberRoleMutation,
} = locationsApi;
