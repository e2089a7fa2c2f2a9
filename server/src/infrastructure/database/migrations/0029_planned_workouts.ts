export default /* sql */ `
CREATE TABLE planned_workouts (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- The proposer.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  schedule jsonb NOT NULL,
  location text,
  day jsonb,
  cancelled_dates text[] NOT NULL,
  -- When the only occurrence can no longer be started; NULL for a weekly series.
  expires_at timestamptz,
  revision integer NOT NULL
);
CREATE INDEX ON planned_workouts (thread_id);
CREATE INDEX ON planned_workouts (user_id);
CREATE INDEX ON planned_workouts (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE planned_workout_answers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  planned_workout_id uuid NOT NULL REFERENCES planned_workouts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for the whole series.
  date date,
  is_in boolean NOT NULL,
  answered_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON planned_workout_answers (planned_workout_id, user_id, coalesce(date, 'infinity'));
CREATE INDEX ON planned_workout_answers (user_id);
`;
