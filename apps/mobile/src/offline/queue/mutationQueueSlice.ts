import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@trail-camera/contract/errors';
import { isSessionEnd } from '../../store/sessionSlice';
import { isSuperseded, type Mutation, type QueuedMutation } from './queuedMutation';

const initialState: QueuedMutation[] = [];

function setRefusalCode(
  queue: QueuedMutation[],
  id: string,
  refusalCode: ErrorCode | null,
): QueuedMutation[] {
  return queue.map((mutation) => (mutation.id === id ? { ...mutation, refusalCode } : mutation));
}

/** A label that is still queued has its picture's id, which the server would not find as a detection. */
function omitPlaceholderDetectionId(mutation: Mutation): Mutation {
  return mutation.type === 'correction' && mutation.correction.detectionId === mutation.pictureId
    ? { ...mutation, correction: { speciesCode: mutation.correction.speciesCode } }
    : mutation;
}

export const mutationQueueSlice = createSlice({
  name: 'mutationQueue',
  initialState,
  reducers: {
    queueRestored: (_queue, { payload }: PayloadAction<QueuedMutation[]>) => payload,
    mutationQueued: {
      prepare: (mutation: Mutation) => ({
        payload: { ...omitPlaceholderDetectionId(mutation), id: nanoid(), refusalCode: null },
      }),
      reducer: (queue, { payload }: PayloadAction<QueuedMutation>) => [
        ...queue.filter((mutation) => !isSuperseded(mutation, payload)),
        payload,
      ],
    },
    mutationRefused: (queue, { payload }: PayloadAction<{ id: string; refusalCode: ErrorCode }>) =>
      setRefusalCode(queue, payload.id, payload.refusalCode),
    mutationRetried: (queue, { payload: id }: PayloadAction<string>) => setRefusalCode(queue, id, null),
    mutationRemoved: (queue, { payload: id }: PayloadAction<string>) =>
      queue.filter((mutation) => mutation.id !== id),
  },
  extraReducers: (builder) => builder.addMatcher(isSessionEnd, () => initialState),
  selectors: {
    selectNextMutation: (queue) => queue.find((mutation) => mutation.refusalCode === null),
    selectRefusedCount: (queue) => queue.filter((mutation) => mutation.refusalCode !== null).length,
  },
});

export const { queueRestored, mutationQueued, mutationRefused, mutationRetried, mutationRemoved } =
  mutationQueueSlice.actions;
export const { selectNextMutation, selectRefusedCount } = mutationQueueSlice.selectors;
