import { cardRoutes } from '@rackmates/core/models/cards';
import type { Router } from '../../infrastructure/http/router';
import type { CardsService } from './service';

export function registerCardsRoutes(router: Router, { cards }: { cards: CardsService }): void {
  router.addRoute(cardRoutes.getCard, ({ userId, params }) => cards.getCard(userId, params.cardId));

  router.addRoute(cardRoutes.postCard, ({ userId, params, body }) =>
    cards.postCard(userId, params.cardId, body),
  );

  router.addRoute(cardRoutes.deleteCard, ({ userId, params }) =>
    cards.deleteCard(userId, params.cardId),
  );

  router.addRoute(cardRoutes.saveStoryImage, async ({ userId, params, body }) => {
    await cards.saveStoryImage(userId, params.cardId, body);
    return {};
  });
}
