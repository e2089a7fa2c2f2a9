import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import type { Thread } from '@rackmates/core/models/messages';
import { mapPersonalEntityKinds } from '@rackmates/core/models/personalEntityKinds';
import type { Identified } from '@rackmates/mobile/src/services/outbox/types';
import type { Database } from '@rackmates/server/infrastructure/database/database';
import { sql } from 'kysely';
import { listEntities } from './operationContext';
import { EDITED_FIELDS } from './personalOperations';
import type { SimulatedApp } from './simulatedApp';

/** Returns every fact that the operations write, under the same keys. */
export async function readServerValues(database: Database): Promise<Map<string, string>> {
  const editedFields = Object.entries(EDITED_FIELDS).flatMap(([kind, fields]) =>
    Object.keys(fields).map((field) => `${kind} ${field}`),
  );
  const { rows } = await sql<{ key: string; value: string }>`
    WITH plan_posts AS (
      SELECT content ->> 'plannedWorkoutId' AS plan_id FROM message_attachments
      WHERE content ->> 'plannedWorkoutId' IS NOT NULL
    )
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
      UNION ALL SELECT 'share ' || id, snapshot ->> 'name' FROM split_shares WHERE message_id IS NOT NULL
      UNION ALL SELECT 'day ' || (entry ->> 'id'), entry ->> 'name'
        FROM splits, jsonb_array_elements(days) entry
      UNION ALL SELECT 'message ' || id, body FROM messages WHERE kind = 'text' AND notice IS NULL
        AND thread_id IN (SELECT id FROM crews)
        AND id NOT IN (SELECT message_id FROM message_attachments WHERE content ->> 'type' <> 'split')
      UNION ALL SELECT 'reply ' || id, reply_to_id::text FROM messages WHERE reply_to_id IS NOT NULL
      UNION ALL SELECT 'nudges ' || sender_id, count(*)::text
        FROM messages WHERE thread_id NOT IN (SELECT id FROM crews) GROUP BY sender_id
      UNION ALL SELECT 'plan ' || id, location FROM planned_workouts WHERE location IS NOT NULL
      UNION ALL SELECT 'plan posts ' || plan_id, count(*)::text FROM plan_posts
        WHERE plan_id NOT IN (SELECT id::text FROM planned_workouts WHERE location IS NULL) GROUP BY plan_id
      UNION ALL SELECT 'cancelled ' || unnest(cancelled_dates), 'true' FROM planned_workouts
      UNION ALL SELECT 'away ' || user_id || ' ' || week_start, 'true' FROM away_weeks
      UNION ALL SELECT 'enrolment ' || user_id, is_active::text FROM crew_programme_participants
      UNION ALL SELECT 'source ' || id, source_id::text FROM splits WHERE source_id IS NOT NULL AND NOT is_deleted
      UNION ALL SELECT 'sharing ' || id, profile_sharing FROM splits WHERE profile_sharing IS NOT NULL AND NOT is_deleted
      -- No operation writes this fact, so each row is a violation.
      UNION ALL SELECT 'outdated profile share ' || splits.id, shares.name
        FROM splits JOIN split_shares shares ON split_id = splits.id AND message_id IS NULL
        WHERE is_deleted OR shares.name <> splits.name
      UNION ALL SELECT 'rack ' || id, (rack ->> 'isSharing') || ' ' || coalesce(rack #>> '{turns,-1,takenAt}', '0')
        FROM workouts WHERE rack IS NOT NULL
      UNION ALL SELECT kind || ' ' || id || ' ' || field.key, field.value
        FROM personal_entities, jsonb_each_text(content) field
        WHERE kind || ' ' || field.key = ANY (${editedFields})
          AND (kind <> 'progressPhoto' OR id IN (SELECT id FROM media WHERE is_stored))
      UNION ALL SELECT 'dumbbell ' || id || ' ' || weight, 'true'
        FROM personal_entities, jsonb_array_elements_text(content -> 'dumbbellWeights') weight
      UNION ALL SELECT 'bodyweight ' || user_id || ' ' || date, coalesce(weight_kg::text, 'deleted')
        FROM bodyweight_entries WHERE date IS NOT NULL
      UNION ALL SELECT metric || ' ' || user_id || ' ' || date, coalesce(value::text, 'deleted')
        FROM body_measurements
      UNION ALL SELECT 'note ' || user_id || ' ' || exercise_id, pinned_note FROM exercise_preferences
      UNION ALL SELECT 'standard ' || id, rank_standard::text FROM users WHERE rank_standard IS NOT NULL
    ) facts (key, value) GROUP BY key
  `.execute(database);
  return new Map(rows.map(({ key, value }) => [key, value]));
}

const sortById = <Entity extends Identified>(entities: Entity[]) =>
  entities.toSorted((left, right) => left.id.localeCompare(right.id));

/** A device keeps a retracted post as a hidden tombstone, whereas the server's page omits it. */
const listLatestMessages = (threads: Thread[]) =>
  sortById(threads).map(({ messages }) =>
    messages.filter(({ status }) => status !== 'retracted').slice(-10),
  );

export function getDeviceState({ training, chat, getPerformances }: SimulatedApp) {
  return {
    workouts: sortById(listEntities(training.workouts)),
    splits: sortById(listEntities(training.splits)),
    customExercises: sortById(listEntities(training.customExercises)),
    exercisePreferences: sortById(listEntities(training.exercisePreferences)),
    personalEntities: mapPersonalEntityKinds((kind) =>
      sortById(listEntities(training.personalEntities[kind])),
    ),
    performances: getPerformances(),
    messages: listLatestMessages(Object.values(chat.store.getState().threadsById)),
  };
}

export function getExpectedDeviceState({
  training,
  chat,
  personalEntities,
}: Bootstrap): ReturnType<typeof getDeviceState> {
  return {
    workouts: sortById(training.history.workouts),
    splits: sortById(training.splits.splits),
    customExercises: sortById(training.customExercises),
    exercisePreferences: sortById(training.exercisePreferences),
    personalEntities: mapPersonalEntityKinds((kind) => sortById(personalEntities[kind].entities)),
    performances: training.history.performances,
    messages: listLatestMessages(chat.threads),
  };
}
