export default /* sql */ `
ALTER TABLE workouts ADD COLUMN rack jsonb;
CREATE INDEX workouts_group ON workouts (joined_workout_id) WHERE joined_workout_id IS NOT NULL;

-- A user's latest cheer of each workout.
CREATE TABLE workout_cheers (
  workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  cheered_at timestamptz NOT NULL,
  PRIMARY KEY (workout_id, user_id)
);
CREATE INDEX ON workout_cheers (user_id, cheered_at);
`;
