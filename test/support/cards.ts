import { randomUUID } from 'node:crypto';
import {
  cardRoutes,
  EMPTY_DECORATION,
  type Card,
  type CardDecoration,
  type CardState,
} from '@rackmates/core/models/cards';
import { mediaRoutes, type MediaSize } from '@rackmates/core/models/media';
import { buildPhoto } from '../factories/images';
import { TEST_START_TIME } from '../factories/time';
import type { TestUser } from './testUser';

/** Returns the media id. */
export async function uploadMedia(
  user: TestUser,
  content?: Buffer,
  mediaId: string = randomUUID(),
): Promise<string> {
  const formData = new FormData();
  formData.append(
    'file',
    new Blob([new Uint8Array(content ?? (await buildPhoto().jpeg().toBuffer()))]),
  );
  await user.callRoute(mediaRoutes.uploadMedia, { params: { mediaId }, formData });
  return mediaId;
}

export function fetchMedia(
  serverUrl: string,
  { token }: Pick<TestUser, 'token'>,
  mediaId: string,
  size: MediaSize = 'full',
): Promise<Response> {
  return fetch(`${serverUrl}/v1/media/${mediaId}?size=${size}`, {
    headers: { authorization: `Bearer ${token}` },
  });
}

/** Without `decoration`, posts the stats alone. */
export function postCard(
  user: TestUser,
  cardId: string,
  decoration?: Partial<CardDecoration>,
  updatedAt = TEST_START_TIME,
): Promise<CardState> {
  return user.callRoute(cardRoutes.postCard, {
    params: { cardId },
    body: { decoration: decoration ? { ...EMPTY_DECORATION, ...decoration } : null, updatedAt },
  });
}

export function getCard(user: TestUser, cardId: string): Promise<Card> {
  return user.callRoute(cardRoutes.getCard, { params: { cardId } });
}

export function deleteCard(user: TestUser, cardId: string): Promise<CardState> {
  return user.callRoute(cardRoutes.deleteCard, { params: { cardId } });
}
