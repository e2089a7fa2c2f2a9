const restorablePosts = /* sql */ `
-- A retracted post that returns, with its reactions, if the log supports it again.
ALTER TABLE messages ADD is_restorable boolean NOT NULL DEFAULT false;
CREATE INDEX ON messages (sender_id, thread_id) WHERE is_restorable;
`;

const bodyweightLog = /* sql */ `
-- users.bodyweight_kg repeats the entry with the latest measured_at.
CREATE TABLE bodyweight_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL when the user removed their bodyweight.
  weight_kg double precision,
  measured_at timestamptz NOT NULL,
  -- When weight_kg was last written. NULL for an entry that this migration inferred.
  entered_at timestamptz
);
CREATE INDEX ON bodyweight_entries (user_id, measured_at, id);

-- From here on the table holds every step of each rank progression, whether or not it was posted,
-- and ref_id is a workout or a bodyweight entry.
ALTER TABLE rank_announcements RENAME announced_at TO reached_at;
UPDATE rank_announcements SET reached_at = workouts.ended_at
FROM workouts WHERE workouts.id = ref_id AND workouts.status = 'finished';

-- Builds a log whose replay gives the stored announcements. The weight before an announced change
-- was not stored; it is at least min_previous_kg, below which the tier would have been higher.
WITH tier_ratios (lift, ratios) AS (VALUES
  ('squat'::main_lift, ARRAY[0.75, 1.1, 1.4, 1.75, 2.1, 2.4, 2.75]),
  ('bench', ARRAY[0.5, 0.75, 1, 1.25, 1.5, 1.75, 2]),
  ('deadlift', ARRAY[1, 1.35, 1.65, 2, 2.4, 2.85, 3.25]),
  ('overheadPress', ARRAY[0.35, 0.5, 0.65, 0.8, 1, 1.15, 1.35])
), lift_exercises (lift, exercise_ids) AS (VALUES
  ('squat'::main_lift, ARRAY['squat', 'high-bar-squat', 'low-bar-squat']),
  ('bench', ARRAY['bench-press']),
  ('deadlift', ARRAY['deadlift', 'sumo-deadlift']),
  ('overheadPress', ARRAY['overhead-press'])
), events AS (
  SELECT user_id, ref_id, is_from_workout, reached_at, min(bodyweight_kg) AS weight_kg,
    max(floor((best.e1rm_kg + 0.005) / ratios[previous_tier + 1]) + 1) AS min_previous_kg,
    lag(reached_at) OVER timeline AS previous_at,
    lag(min(bodyweight_kg)) OVER timeline AS previous_kg
  FROM rank_announcements AS announcement
  JOIN tier_ratios USING (lift) JOIN lift_exercises USING (lift), LATERAL (
    SELECT max(value) AS e1rm_kg FROM personal_records
    WHERE NOT is_from_workout AND personal_records.user_id = announcement.user_id
      AND type = 'e1rm' AND exercise_id = ANY (exercise_ids) AND achieved_at <= reached_at
  ) AS best
  GROUP BY user_id, ref_id, is_from_workout, reached_at
  WINDOW timeline AS (PARTITION BY user_id ORDER BY reached_at, ref_id)
), entries (id, user_id, weight_kg, measured_at, entered_at) AS (
  SELECT ref_id, user_id, weight_kg, reached_at, reached_at FROM events WHERE NOT is_from_workout
  UNION ALL
  SELECT gen_random_uuid(), user_id,
    CASE WHEN is_from_workout THEN weight_kg
      WHEN coalesce(previous_kg, 80) < min_previous_kg THEN least(min_previous_kg, 400)
      ELSE previous_kg END,
    least(coalesce(previous_at + interval '1 ms', users.created_at), reached_at - interval '1 ms'),
    NULL
  FROM events JOIN users ON users.id = user_id
  UNION ALL
  SELECT gen_random_uuid(), users.id, bodyweight_kg,
    coalesce(max(reached_at) + interval '1 ms', created_at), NULL
  FROM users LEFT JOIN events ON user_id = users.id
  GROUP BY users.id HAVING bodyweight_kg IS NOT NULL OR count(ref_id) > 0
)
INSERT INTO bodyweight_entries (id, user_id, weight_kg, measured_at, entered_at)
SELECT id, user_id, weight_kg, measured_at, entered_at FROM (
  SELECT *, lag(weight_kg, 1, 0::float8) OVER (PARTITION BY user_id ORDER BY measured_at, id)
    AS previous_kg
  FROM entries
) AS entry
WHERE entered_at IS NOT NULL OR weight_kg IS DISTINCT FROM previous_kg;

ALTER TABLE rank_announcements DROP previous_tier, DROP bodyweight_kg,
  DROP CONSTRAINT rank_announcements_user_id_lift_tier_key;
CREATE INDEX ON rank_announcements (user_id);
`;

const weightRecordReps = /* sql */ `
-- The most reps at best_weight_kg.
ALTER TABLE exercise_performances ADD best_weight_reps integer NOT NULL DEFAULT 0;
UPDATE exercise_performances SET best_weight_reps = (
  SELECT coalesce(max((entry -> 'reps')::integer), 0)
  FROM jsonb_path_query(performed_blocks, '$[*][*]') AS entry
  WHERE (entry -> 'weightKg')::float8 = best_weight_kg
) WHERE best_weight_kg IS NOT NULL;

-- Adds a step for each workout that repeated a record weight for more reps.
INSERT INTO personal_records
  (workout_id, exercise_id, type, user_id, value, set_id, weight_kg, reps, achieved_at)
SELECT workout_id, exercise_id, 'weight', user_id, best_weight_kg, best_set.id, best_weight_kg,
  best_weight_reps, started_at
FROM (
  SELECT performance.*, greatest(record.reps, max(best_weight_reps) OVER (
    PARTITION BY record.workout_id, record.exercise_id ORDER BY started_at, performance.workout_id
    ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
  )) AS previous_reps
  FROM personal_records AS record
  JOIN exercise_performances AS performance USING (user_id, exercise_id)
  WHERE type = 'weight' AND abs(best_weight_kg - value) <= 0.005
    AND (started_at, performance.workout_id) > (achieved_at, record.workout_id)
    AND started_at < coalesce(superseded_at, 'infinity')
) AS repetition, LATERAL (
  SELECT (entry ->> 'id')::uuid AS id
  FROM workouts, jsonb_array_elements(blocks) AS block, jsonb_array_elements(block -> 'sets') AS entry
  WHERE workouts.id = workout_id AND block ->> 'exerciseId' = exercise_id
    AND (entry -> 'done')::boolean AND (entry -> 'weightKg')::float8 = best_weight_kg
    AND (entry -> 'reps')::integer = best_weight_reps
  LIMIT 1
) AS best_set
WHERE best_weight_reps > previous_reps
ON CONFLICT DO NOTHING;

UPDATE personal_records AS record SET superseded_at = step.next_at
FROM (
  SELECT workout_id, exercise_id,
    lead(achieved_at) OVER (PARTITION BY user_id, exercise_id ORDER BY achieved_at, workout_id)
      AS next_at
  FROM personal_records WHERE type = 'weight'
) AS step
WHERE (record.workout_id, record.exercise_id) = (step.workout_id, step.exercise_id)
  AND type = 'weight' AND superseded_at IS DISTINCT FROM step.next_at;
`;

export default restorablePosts + bodyweightLog + weightRecordReps;
