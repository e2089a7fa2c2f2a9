import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { PERSONAL_ENTITY_KINDS } from '@rackmates/core/models/personalEntityKinds';
import type { Router } from '../../infrastructure/http/router';
import type { PersonalEntitiesService } from './service';

export function registerPersonalEntitiesRoutes(
  { addRoute }: Router,
  { personalEntities }: { personalEntities: PersonalEntitiesService },
): void {
  for (const kind of PERSONAL_ENTITY_KINDS) {
    const { saveRoute, deleteRoute } = PERSONAL_ENTITIES[kind];
    addRoute(saveRoute, ({ userId, params, body }) =>
      personalEntities.saveEntity({ userId, kind }, { ...body, id: params.id }),
    );
    addRoute(deleteRoute, ({ userId, params }) =>
      personalEntities.deleteEntity({ userId, kind }, params.id),
    );
  }
}
