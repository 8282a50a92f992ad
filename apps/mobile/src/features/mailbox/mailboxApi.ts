import type { Mailbox, MailboxRegeneration } from '@trail-camera/contract/mailboxes';
import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import { api } from '../../api/api';
import { updateCacheOnSuccess } from '../../offline/cacheActions';
import type { AppThunk } from '../../store/store';

const mailboxApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMailbox: build.query<Mailbox, string>({
      query: (cameraId) => `/cameras/${cameraId}/mailbox`,
      providesTags: ['mailbox'],
    }),
    regenerateMailbox: build.mutation<Mailbox, MailboxRegeneration & { cameraId: string }>({
      query: ({ cameraId, ...body }) => ({
        url: `/cameras/${cameraId}/mailbox/regeneration`,
        method: 'POST',
        body,
      }),
      // Not reloaded: if that request failed, the revoked login would stay on screen.
      onQueryStarted: updateCacheOnSuccess(storeMailbox),
    }),
    getMessageLog: build.query<MessageLogEntry[], string>({
      query: (cameraId) => `/cameras/${cameraId}/messages`,
      providesTags: ['messageLog'],
    }),
  }),
});

function storeMailbox(mailbox: Mailbox, { cameraId }: { cameraId: string }): AppThunk {
  return (dispatch) => void dispatch(mailboxApi.util.upsertQueryData('getMailbox', cameraId, mailbox));
}

export const { useGetMailboxQuery, useRegenerateMailboxMutation, useGetMessageLogQuery } = mailboxApi;
