import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import type { Thread } from '@rackmates/core/models/messages';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import type { Replica } from '@rackmates/mobile/src/services/outbox/replica';
import type { Identified } from '@rackmates/mobile/src/services/outbox/types';
import type { Database } from '@rackmates/server/infrastructure/database/database';
import { sql } from 'kysely';
import type { SimulatedApp } from './simulatedApp';

/** Returns every fact that the operations write, under the same keys. */
export async function readServerValues(database: Database): Promise<Map<string, string>> {
  const { rows } = await sql<{ key: string; value: string }>`
    SELECT key, string_agg(value, ' and ') AS value FROM (
      SELECT 'lift ' || (block ->> 'exerciseId') || ' ' || (entry ->> 'weightKg'), entry ->> 'reps'
        FROM workouts, jsonb_array_elements(blocks) block, jsonb_array_elements(block -> 'sets') entry
        WHERE status <> 'discarded' AND (entry ->> 'done')::boolean
      UNION ALL SELECT 'status ' || id, 'finished' FROM workouts WHERE status = 'finished'
      UNION ALL SELECT 'caption ' || id, caption FROM cards WHERE caption <> ''
      UNION ALL SELECT 'selfieMediaId ' || cards.id, media.id::text
        FROM cards JOIN media ON media.id = selfie_media_id AND is_stored
      UNION ALL SELECT 'card posts ' || ref_id, count(*)::text
        FROM messages WHERE kind = 'card' AND status = 'visible' GROUP BY ref_id
      UNION ALL SELECT 'photo ' || messages.id, media.id::text
        FROM messages JOIN media ON media.id = ANY (media_ids) AND is_stored
      UNION ALL SELECT 'picture ' || owners.id, media.id::text
        FROM (SELECT id, picture_id FROM users UNION ALL SELECT id, picture_id FROM crews) owners
        JOIN media ON media.id = picture_id AND is_stored
      UNION ALL SELECT 'pin ' || thread_id, id::text FROM messages WHERE is_pinned
      UNION ALL SELECT 'answer ' || user_id || ' ' || date, is_in::text
        FROM planned_workout_answers WHERE date IS NOT NULL
      UNION ALL SELECT 'exercise ' || id, name FROM custom_exercises
      UNION ALL SELECT 'split ' || id, name FROM splits WHERE NOT is_deleted
      UNION ALL SELECT 'share ' || id, snapshot ->> 'name' FROM split_shares
      UNION ALL SELECT 'day ' || (entry ->> 'id'), entry ->> 'name'
        FROM splits, jsonb_array_elements(days) entry
      UNION ALL SELECT 'message ' || id, body FROM messages WHERE kind = 'text' AND notice IS NULL
        AND id NOT IN (SELECT id FROM planned_workouts)
    ) facts (key, value) GROUP BY key
  `.execute(database);
  return new Map(rows.map(({ key, value }) => [key, value]));
}

const sortById = <Entity extends Identified>(entities: Entity[]) =>
  entities.toSorted((left, right) => left.id.localeCompare(right.id));

function listEntities<Entity extends Identified>(replica: Replica<Entity>): Entity[] {
  const entities = Object.values(replica.getRecords()).map(({ entity }) => entity);
  return sortById(entities.filter((entity) => !isTombstone(entity)));
}

/** A device keeps a retracted post as a hidden tombstone, whereas the server's page omits it. */
const listLatestMessages = (threads: Thread[]) =>
  threads.map(({ messages }) => messages.filter(({ status }) => status !== 'retracted').slice(-10));

export function getDeviceState({ training, chat, getPerformances }: SimulatedApp) {
  return {
    workouts: listEntities(training.workouts),
    splits: listEntities(training.splits),
    customExercises: listEntities(training.customExercises),
    performances: getPerformances(),
    messages: listLatestMessages(Object.values(chat.store.getState().threadsById)),
  };
}

export function getExpectedDeviceState({
  training,
  chat,
}: Bootstrap): ReturnType<typeof getDeviceState> {
  return {
    workouts: sortById(training.history.workouts),
    splits: sortById(training.splits.splits),
    customExercises: sortById(training.customExercises),
    performances: training.history.performances,
    messages: listLatestMessages(chat.threads),
  };
}
