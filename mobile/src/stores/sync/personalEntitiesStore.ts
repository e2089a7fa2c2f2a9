import { ApiError } from '@rackmates/core/models/errors';
import {
  PERSONAL_ENTITIES,
  type PersonalEntity,
  type PersonalEntityBase,
} from '@rackmates/core/models/personalEntities';
import {
  mapPersonalEntityKinds,
  PERSONAL_ENTITY_KINDS,
  type PersonalEntityKind,
} from '@rackmates/core/models/personalEntityKinds';
import { createTombstone, isTombstone } from '@rackmates/core/rules/tombstones';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { getNow } from '../../services/appServices';
import { getSession, type AccountSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';

type EntityFields<Kind extends PersonalEntityKind> = Omit<
  PersonalEntity<Kind>,
  keyof PersonalEntityBase
>;

const usePersonalEntitiesStore = createAccountStore(
  mapPersonalEntityKinds<readonly PersonalEntityBase[]>(() => []),
);

/** The list keeps its identity until an entity of `kind` changes. Its order is unspecified. */
export function listPersonalEntities<Kind extends PersonalEntityKind>(
  kind: Kind,
): readonly PersonalEntity<Kind>[] {
  return usePersonalEntitiesStore.getState()[kind] as readonly PersonalEntity<Kind>[];
}

export function usePersonalEntities<Kind extends PersonalEntityKind>(
  kind: Kind,
): readonly PersonalEntity<Kind>[] {
  return usePersonalEntitiesStore((state) => state[kind]) as readonly PersonalEntity<Kind>[];
}

function findEntity(kind: PersonalEntityKind, id: string): PersonalEntityBase | undefined {
  return usePersonalEntitiesStore.getState()[kind].find((entity) => entity.id === id);
}

/** Does nothing for an `id` that exists or was deleted. Throws `limit_exceeded` at the kind's `maxCount`. */
export function createPersonalEntity<Kind extends PersonalEntityKind>(
  kind: Kind,
  id: string,
  fields: EntityFields<Kind>,
): void {
  const replica = getSession().training.personalEntities[kind];
  if (replica.getRecords()[id]) return;
  const { maxCount } = PERSONAL_ENTITIES[kind];
  if (listPersonalEntities(kind).length >= maxCount) {
    throw new ApiError('limit_exceeded', `At most ${maxCount} entities of kind ${kind}`);
  }
  replica.saveEntity({ ...fields, id, updatedAt: getNow(), revision: 0 });
}

/** Does nothing for a deleted entity. */
export function updatePersonalEntity<Kind extends PersonalEntityKind>(
  kind: Kind,
  id: string,
  changes: Partial<EntityFields<Kind>>,
): void {
  const entity = findEntity(kind, id);
  if (!entity) return;
  const updatedAt = getNextUpdatedAt(entity.updatedAt, getNow());
  getSession().training.personalEntities[kind].saveEntity({ ...entity, ...changes, updatedAt });
}

export function deletePersonalEntity(kind: PersonalEntityKind, id: string): void {
  const entity = findEntity(kind, id);
  if (entity) getSession().training.personalEntities[kind].saveEntity(createTombstone(entity));
}

export function startPersonalEntities(session: AccountSession): void {
  for (const kind of PERSONAL_ENTITY_KINDS) {
    const replica = session.training.personalEntities[kind];
    replica.observeRecords((records) =>
      usePersonalEntitiesStore.setState({
        [kind]: Object.values(records).flatMap(({ entity }) => (isTombstone(entity) ? [] : entity)),
      }),
    );
    session.onBootstrap(({ personalEntities }) =>
      replica.applySnapshot(personalEntities[kind].entities, personalEntities[kind].revision),
    );
  }
}
