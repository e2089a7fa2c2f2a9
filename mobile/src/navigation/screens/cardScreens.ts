import type { ScreenDefinitions } from '../screenDefinition';

export interface CardScreenParams {
  CardEditor: { cardId: string };
  CardDetail: { cardId: string };
}

export const cardScreens: ScreenDefinitions<CardScreenParams> = {
  CardEditor: {
    path: 'cards/:cardId/edit',
    placement: 'modal',
    loadModule: (): unknown => require('../../screens/CardEditorScreen'),
  },
  CardDetail: {
    path: 'cards/:cardId',
    placement: 'ProfileTab',
    loadModule: (): unknown => require('../../screens/CardDetailScreen'),
  },
};
