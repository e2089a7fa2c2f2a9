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

-- A discarded or deleted workout keeps its row, emptied, as a tombstone.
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
  PRIMARY KEY (workout_id, exercise_id)
);
CREATE INDEX ON exercise_performances (user_id, exercise_id, started_at DESC, workout_id DESC);
`;
