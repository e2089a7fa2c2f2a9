export default /* sql */ `
CREATE TYPE bar_type AS ENUM ('barbell', 'dumbbell', 'machine', 'body');
CREATE TYPE tracking_type AS ENUM ('weighted', 'bodyweight', 'assisted', 'timed');
CREATE TYPE workout_status AS ENUM ('active', 'finished', 'discarded');

CREATE TABLE custom_exercises (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  bar_type bar_type NOT NULL,
  tracking_type tracking_type NOT NULL,
  muscle_group text NOT NULL,
  is_archived boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON custom_exercises (user_id);

CREATE TABLE exercise_preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  exercise_id text NOT NULL,
  rest_sec integer,
  weight_step_kg double precision,
  bar_weight_kg double precision,
  updated_at timestamptz NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (user_id, exercise_id)
);

-- A deleted split keeps its row, emptied, as a tombstone. Revisions rise across a user's splits.
CREATE TABLE splits (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  days jsonb NOT NULL,
  activated_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  is_deleted boolean NOT NULL,
  revision integer NOT NULL,
  UNIQUE (user_id, revision)
);
CREATE INDEX ON splits (user_id) WHERE NOT is_deleted;

-- The revision of the user's latest workout write, deltas to active workouts excepted.
CREATE TABLE history_revisions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL
);

-- A workout that the user discarded or deleted keeps its row, emptied, as a tombstone.
-- Index no column that a tick changes, so that ticks stay heap-only updates.
CREATE TABLE workouts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  note text NOT NULL,
  status workout_status NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  last_activity_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  split_day_id uuid,
  source_card_id uuid,
  joined_workout_id uuid,
  import_id uuid,
  blocks jsonb NOT NULL,
  deleted_ids uuid[] NOT NULL,
  updated_at timestamptz NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  is_auto_closed boolean NOT NULL DEFAULT false,
  -- The remaining columns are derived from those above on every write.
  local_date date NOT NULL,
  week_start date NOT NULL,
  is_counted boolean NOT NULL,
  done_set_count integer NOT NULL,
  volume_kg double precision NOT NULL,
  CHECK (status <> 'finished' OR (ended_at IS NOT NULL AND ended_at >= started_at))
);
CREATE INDEX ON workouts (user_id, status, started_at DESC, id DESC);
CREATE INDEX ON workouts (user_id, week_start) WHERE is_counted;
CREATE INDEX ON workouts (import_id) WHERE import_id IS NOT NULL;

-- One row per finished workout and exercise with a done set, derived from workouts.blocks.
CREATE TABLE exercise_performances (
  workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
  exercise_id text NOT NULL,
  user_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  split_day_id uuid,
  best_e1rm_kg double precision,
  best_weight_kg double precision,
  best_reps integer,
  performed_blocks jsonb NOT NULL,
  PRIMARY KEY (workout_id, exercise_id)
);
CREATE INDEX ON exercise_performances (user_id, exercise_id, started_at DESC, workout_id DESC);
CREATE INDEX ON exercise_performances
  (user_id, split_day_id, exercise_id, started_at DESC, workout_id DESC)
  WHERE split_day_id IS NOT NULL;
`;
