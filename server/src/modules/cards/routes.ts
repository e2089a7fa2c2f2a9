import { cardRoutes } from '@rackmates/core/models/cards';
import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import type { Router } from '../../infrastructure/http/router';
import type { CardsService } from './service';

export function registerCardsRoutes(
  { addRoute }: Router,
  { cards }: { cards: CardsService },
): void {
  addRoute(changeFeedRoutes.listCardChanges, ({ userId, query }) =>
    cards.listCardChanges(userId, query),
  );
  addRoute(cardRoutes.getCard, ({ userId, params }) => cards.getCard(userId, params.cardId));

  addRoute(cardRoutes.listCardPartners, async ({ userId, params }) => ({
    userIds: await cards.listPartnerIds(userId, params.cardId),
  }));

  addRoute(cardRoutes.postCard, ({ userId, params, body }) =>
    cards.postCard(userId, params.cardId, body),
  );

  addRoute(cardRoutes.deleteCard, ({ userId, params }) => cards.deleteCard(userId, params.cardId));

  addRoute(cardRoutes.saveStoryImage, async ({ userId, params, body }) => {
    await cards.saveStoryImage(userId, params.cardId, body);
    return {};
  });
}
