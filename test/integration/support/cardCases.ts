import { randomUUID } from 'node:crypto';
import { STICKER_IDS } from '@rackmates/core/catalog/stickers';
import { cardRoutes } from '@rackmates/core/models/cards';
import { mediaRoutes } from '@rackmates/core/models/media';
import { buildPhoto } from '../../factories/images';
import { buildWorkout } from '../../factories/workouts';
import { postCard } from '../../support/cards';
import { saveWorkout } from '../../support/workouts';
import { AUTHOR, CREW, defineCase, SIGNED_IN } from './requestCase';
import type { Scenario } from './scenario';

const AUTHOR_MEDIA = { variant: "the author's media id" };

function buildCardInput({ card, server }: Scenario, cardId: string, selfieMediaId: string) {
  const stickers = [{ id: STICKER_IDS[0], x: 0.5, y: 0.5, scale: 1, rotation: 0 }];
  return {
    params: { cardId },
    body: {
      decoration: { ...card.decoration, stickers, selfieMediaId },
      updatedAt: server.clock.now(),
    },
  };
}

async function buildUploadInput(mediaId: string) {
  const encodedBody = new FormData();
  encodedBody.append('file', new Blob([await buildPhoto().negate().jpeg().toBuffer()]));
  return { params: { mediaId }, encodedBody };
}

export const CARD_CASES = [
  defineCase(cardRoutes.listCardPartners, CREW, ({ card }) => ({ params: { cardId: card.id } })),
  defineCase(
    cardRoutes.listCardPartners,
    AUTHOR,
    ({ draftCardId }) => ({ params: { cardId: draftCardId } }),
    { variant: 'a draft' },
  ),
  defineCase(cardRoutes.getCard, CREW, ({ card }) => ({ params: { cardId: card.id } })),
  defineCase(
    cardRoutes.getCard,
    AUTHOR,
    ({ draftCardId }) => ({ params: { cardId: draftCardId } }),
    { variant: 'a draft' },
  ),
  defineCase(cardRoutes.postCard, AUTHOR, (scenario) =>
    buildCardInput(scenario, scenario.card.id, scenario.selfieMediaId),
  ),
  defineCase(
    cardRoutes.postCard,
    AUTHOR,
    async (scenario, actor) => {
      const { id } = await saveWorkout(actor, buildWorkout());
      return buildCardInput(scenario, id, scenario.unusedMediaId);
    },
    AUTHOR_MEDIA,
  ),
  defineCase(cardRoutes.deleteCard, AUTHOR, ({ card }) => ({ params: { cardId: card.id } })),
  defineCase(cardRoutes.saveStoryImage, AUTHOR, ({ card, storyMediaId }) => ({
    params: { cardId: card.id },
    body: { mediaId: storyMediaId, cardUpdatedAt: card.updatedAt },
  })),
  defineCase(
    cardRoutes.saveStoryImage,
    AUTHOR,
    async ({ unusedMediaId }, actor) => {
      const card = await postCard(actor, (await saveWorkout(actor, buildWorkout())).id);
      return {
        params: { cardId: card.id },
        body: { mediaId: unusedMediaId, cardUpdatedAt: card.updatedAt },
      };
    },
    AUTHOR_MEDIA,
  ),

  defineCase(mediaRoutes.uploadMedia, SIGNED_IN, () => buildUploadInput(randomUUID())),
  defineCase(
    mediaRoutes.uploadMedia,
    AUTHOR,
    ({ selfieMediaId }) => buildUploadInput(selfieMediaId),
    AUTHOR_MEDIA,
  ),
  defineCase(mediaRoutes.getMedia, CREW, ({ selfieMediaId }) => ({
    params: { mediaId: selfieMediaId },
    query: { size: 'thumbnail' },
  })),
  defineCase(
    mediaRoutes.getMedia,
    AUTHOR,
    ({ unusedMediaId }) => ({ params: { mediaId: unusedMediaId } }),
    { variant: 'an image on no card' },
  ),
];
