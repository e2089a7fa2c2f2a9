export default /* sql */ `
ALTER TABLE crew_goals
  -- [{ firstWeekStart, endWeekStart }], in week order.
  ADD COLUMN away_periods jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN allows_away_weeks boolean NOT NULL
    GENERATED ALWAYS AS (away_periods @> '[{"endWeekStart": null}]') STORED;

-- The member would have been required. Such a row does not affect the week's outcome.
ALTER TABLE week_progress ADD COLUMN is_away boolean NOT NULL DEFAULT false;

-- The best streak is read from this index, so it includes the weeks that closed before it existed.
CREATE INDEX ON closed_weeks (crew_id, streak_weeks);

-- Written only while the user and their crews are locked.
CREATE TABLE away_weeks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week_start date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
  PRIMARY KEY (user_id, week_start)
);

-- The latest week that the user had begun in a time zone that they have left.
CREATE TABLE reached_weeks (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  week_start date NOT NULL
);

-- The latest nudge from user_id to recipient_id.
CREATE TABLE nudges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, recipient_id),
  CHECK (user_id <> recipient_id)
);
CREATE INDEX ON nudges (recipient_id);
`;
