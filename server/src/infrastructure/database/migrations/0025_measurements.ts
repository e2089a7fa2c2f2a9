export default /* sql */ `
-- An entry with a date is a measurement. The others are inferred, or mark a removed bodyweight.
-- The revision rises per user, across this table and body_measurements.
ALTER TABLE bodyweight_entries
  ADD date date,
  ADD is_deleted boolean NOT NULL DEFAULT false,
  ADD updated_at timestamptz NOT NULL DEFAULT 'epoch',
  ADD revision integer NOT NULL DEFAULT 0,
  ADD UNIQUE (user_id, date);
CREATE INDEX ON bodyweight_entries (user_id, revision);

UPDATE bodyweight_entries AS entry
SET date = latest.date, updated_at = entered_at, revision = latest.revision
FROM (
  SELECT id, date, row_number() OVER (PARTITION BY user_id ORDER BY date) AS revision
  FROM (
    SELECT DISTINCT ON (user_id, local_date) bodyweight_entries.id, user_id, local_date AS date
    FROM bodyweight_entries
    JOIN users ON users.id = user_id
    LEFT JOIN pg_timezone_names AS zone ON zone.name = users.time_zone,
    LATERAL (SELECT (measured_at AT TIME ZONE coalesce(zone.name, 'UTC'))::date AS local_date) AS day
    WHERE entered_at IS NOT NULL AND weight_kg IS NOT NULL
    ORDER BY user_id, local_date, measured_at DESC
  ) AS dated
) AS latest
WHERE entry.id = latest.id;

CREATE TABLE body_measurements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  metric text NOT NULL,
  date date NOT NULL,
  -- NULL when the user deleted it.
  value double precision,
  updated_at timestamptz NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (user_id, metric, date)
);
CREATE INDEX ON body_measurements (user_id, revision);

-- A progress photo, which only its owner reads.
ALTER TABLE media ADD is_private boolean NOT NULL DEFAULT false;
`;
