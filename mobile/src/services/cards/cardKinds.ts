import { cardDecorationSchema, cardRoutes, type CardState } from '@rackmates/core/models/cards';
import { ApiError } from '@rackmates/core/models/errors';
import { editTimesSchema, idSchema, timestampSchema } from '@rackmates/core/models/primitives';
import { z } from 'zod';
import type { ApiClient } from '../apiClient';
import { HISTORY_RECOVERY } from '../outbox/recovery';
import type { EntityKind } from '../outbox/types';
import { ignoreNotFound } from '../requestErrors';
import { getWorkoutReference } from '../training/workoutKind';
import type { MediaFiles } from './mediaFiles';

const CARD_KIND = 'card';

const createCardChangeSchema = () =>
  z.object({
    id: idSchema,
    /** A draft keeps its caption as typed, also when it is too long to post. */
    decoration: cardDecorationSchema.extend({ caption: z.string() }).nullable(),
    updatedAt: timestampSchema,
    ...editTimesSchema.shape,
    isDeletion: z.boolean(),
  });
export type CardChange = z.infer<ReturnType<typeof createCardChangeSchema>>;

/** `id` is the card's, so that a newer export replaces one that is still queued. */
const createStoryImageSchema = () =>
  z.object({
    id: idSchema,
    mediaId: idSchema,
    cardUpdatedAt: timestampSchema,
  });
type StoryImage = z.infer<ReturnType<typeof createStoryImageSchema>>;

interface CardKindOptions {
  apiClient: ApiClient;
  mediaFiles: MediaFiles;
  onCardSaved: (card: CardState) => void;
}

export function createCardKind(options: CardKindOptions): EntityKind<CardChange, CardState | null> {
  const { apiClient, mediaFiles, onCardSaved } = options;

  /** A refused caption fails its change, which stays editable, and does not hold back the stats. */
  async function postStatsAfterRefusal(cardId: string, error: unknown): Promise<never> {
    if (error instanceof ApiError && error.code === 'offensive_text') {
      const body = { decoration: null, updatedAt: 0 };
      await apiClient.callRoute(cardRoutes.postCard, { params: { cardId }, body });
    }
    throw error;
  }

  return {
    name: CARD_KIND,
    queue: 'media',
    getSchema: createCardChangeSchema,
    describeEntity: ({ isDeletion }) => (isDeletion ? 'Deleted card' : 'Workout card'),
    listDependencies: ({ id }) => [getWorkoutReference(id), HISTORY_RECOVERY],
    listFileNames: ({ decoration }) =>
      decoration?.selfieMediaId ? [mediaFiles.getFileName(decoration.selfieMediaId)] : [],
    async sendEntity({ id, decoration, updatedAt, editTimes, isDeletion }) {
      const params = { cardId: id };
      if (isDeletion)
        return apiClient.callRoute(cardRoutes.deleteCard, { params }).catch(ignoreNotFound);
      // The upload is part of every attempt, because the server removes one that no card references.
      const hasNewSelfie = !editTimes || 'selfieMediaId' in editTimes;
      if (hasNewSelfie && decoration?.selfieMediaId)
        await mediaFiles.uploadFile(decoration.selfieMediaId);
      const response = apiClient.callRoute(cardRoutes.postCard, {
        params,
        body: { decoration, updatedAt, editTimes },
      });
      // If the workout is gone, the change fails only when it has a decoration.
      return response.catch(
        decoration ? (error) => postStatsAfterRefusal(id, error) : ignoreNotFound,
      );
    },
    onAcknowledged(card) {
      if (card) onCardSaved(card);
    },
  };
}

export function createStoryImageKind(
  apiClient: ApiClient,
  mediaFiles: MediaFiles,
): EntityKind<StoryImage> {
  return {
    name: 'storyImage',
    queue: 'media',
    getSchema: createStoryImageSchema,
    describeEntity: () => 'Story image',
    listDependencies: ({ id }) => [{ kind: CARD_KIND, id }],
    listFileNames: ({ mediaId }) => [mediaFiles.getFileName(mediaId)],
    async sendEntity({ id, ...body }) {
      await mediaFiles.uploadFile(body.mediaId);
      await apiClient
        .callRoute(cardRoutes.saveStoryImage, { params: { cardId: id }, body })
        .catch(ignoreNotFound);
    },
  };
}
