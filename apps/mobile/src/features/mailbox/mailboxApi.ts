import type { Mailbox, MailboxRegeneration } from '@trail-camera/contract/mailboxes';
import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import { api } from '../../api/api';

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
      invalidatesTags: ['mailbox'],
    }),
    getMessageLog: build.query<MessageLogEntry[], string>({
      query: (cameraId) => `/cameras/${cameraId}/messages`,
      providesTags: ['messageLog'],
    }),
  }),
});

export const { useGetMailboxQuery, useRegenerateMailboxMutation, useGetMessageLogQuery } = mailboxApi;
