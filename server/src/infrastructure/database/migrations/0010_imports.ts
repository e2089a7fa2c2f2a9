export default /* sql */ `
CREATE TYPE history_source AS ENUM ('rackmates', 'hevy', 'strong', 'fitnotes', 'other');

-- An undone import keeps its row, so that a late batch revives nothing.
CREATE TABLE imports (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  source history_source NOT NULL,
  workout_count integer NOT NULL DEFAULT 0,
  -- The custom exercises that the import created or restored from the archive.
  added_exercise_ids text[] NOT NULL DEFAULT '{}',
  is_undone boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON imports (user_id, created_at DESC);
`;
