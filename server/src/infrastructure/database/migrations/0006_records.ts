export default /* sql */ `
CREATE TYPE record_type AS ENUM ('e1rm', 'weight', 'reps');
CREATE TYPE main_lift AS ENUM ('squat', 'bench', 'deadlift', 'overheadPress');

-- Every step of every record progression, so that a change is recomputed from its own date only.
CREATE TABLE personal_records (
  workout_id uuid NOT NULL,
  exercise_id text NOT NULL,
  type record_type NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  value double precision NOT NULL,
  previous_value double precision,
  set_id uuid NOT NULL,
  weight_kg double precision NOT NULL,
  reps integer NOT NULL,
  achieved_at timestamptz NOT NULL,
  superseded_at timestamptz CHECK (superseded_at >= achieved_at),
  PRIMARY KEY (workout_id, exercise_id, type)
);
CREATE INDEX ON personal_records (user_id, coalesce(superseded_at, 'infinity'), exercise_id);

CREATE TABLE ranks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lift main_lift NOT NULL,
  tier integer NOT NULL CHECK (tier BETWEEN 0 AND 7),
  e1rm_kg double precision NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, lift)
);

CREATE TABLE rank_announcements (
  -- The workout that earned the tier, or a random id when a bodyweight change did.
  ref_id uuid NOT NULL,
  lift main_lift NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_from_workout boolean NOT NULL,
  tier integer NOT NULL,
  previous_tier integer NOT NULL CHECK (previous_tier < tier),
  bodyweight_kg double precision,
  announced_at timestamptz NOT NULL,
  PRIMARY KEY (ref_id, lift),
  UNIQUE (user_id, lift, tier)
);

CREATE TABLE history_summaries (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  workout_count integer NOT NULL,
  revision integer NOT NULL DEFAULT 1
);

-- Lists a crew-mate's cards without reading their imported workouts.
CREATE INDEX ON workouts (user_id, started_at DESC, id DESC)
  WHERE status = 'finished' AND import_id IS NULL;
`;
