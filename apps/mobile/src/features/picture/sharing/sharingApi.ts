import type { ShareInput } from '@trail-camera/contract/sharing';
import { api } from '../../../api/api';

export const { useSharePictureMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sharePicture: build.mutation<null, ShareInput & { pictureId: string }>({
      query: ({ pictureId, ...body }) => ({ url: `/pictures/${pictureId}/shares`, method: 'POST', body }),
    }),
  }),
});
