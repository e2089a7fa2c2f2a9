export default /* sql */ `
-- Scores are not stored; the board derives them from the log.
CREATE TABLE crew_programmes (
  id uuid PRIMARY KEY,
  crew_id uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  -- The split without loads. It is dropped at the end, when nobody can take a copy any more.
  snapshot jsonb,
  lifts text[] NOT NULL,
  -- The ids of the days in every member's copy, and in the split that the author started from.
  day_ids uuid[] NOT NULL,
  author_day_ids uuid[] NOT NULL,
  start_date date NOT NULL,
  week_count integer NOT NULL CHECK (week_count BETWEEN 4 AND 16),
  days_per_week integer NOT NULL CHECK (days_per_week BETWEEN 1 AND 7),
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  is_ended_early boolean NOT NULL DEFAULT false,
  -- Set after the end, once every participant with enough days has the badge.
  is_settled boolean NOT NULL DEFAULT false,
  CHECK (num_nonnulls(snapshot, ended_at) = 1)
);
CREATE UNIQUE INDEX ON crew_programmes (crew_id) WHERE ended_at IS NULL;
CREATE INDEX ON crew_programmes (crew_id, ended_at DESC, id DESC);
CREATE INDEX ON crew_programmes (start_date) WHERE NOT is_settled;
CREATE INDEX ON crew_programmes (author_id);

-- A row outlives an opt-out and a membership, so that joined_at, and with it the baseline, stays.
CREATE TABLE crew_programme_participants (
  programme_id uuid NOT NULL REFERENCES crew_programmes ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  join_date date NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (programme_id, user_id)
);
CREATE INDEX ON crew_programme_participants (user_id);

ALTER TYPE message_kind ADD VALUE 'programme';

-- The inventory's revision at which an award was granted; 0 for the item of a drop.
ALTER TABLE owned_items ADD revision integer NOT NULL DEFAULT 0;
`;
