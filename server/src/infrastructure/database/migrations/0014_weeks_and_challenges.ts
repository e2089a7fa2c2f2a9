export default /* sql */ `
-- No member had had a full week. Weeks that have closed keep their outcome.
ALTER TABLE closed_weeks ADD COLUMN is_first_week boolean NOT NULL DEFAULT false;
CREATE INDEX ON closed_weeks (crew_id, week_start) WHERE streak_weeks > 0;

-- Restored to a member who rejoins in the week in which they left.
ALTER TABLE former_memberships ADD COLUMN first_required_week_start date;
UPDATE former_memberships former
SET first_required_week_start = goal.open_week_start + CASE WHEN EXISTS (
  SELECT FROM week_progress
  WHERE (crew_id, week_start, user_id) = (former.crew_id, goal.open_week_start - 7, former.user_id)
) THEN 0 ELSE 7 END
FROM crew_goals goal
WHERE goal.crew_id = former.crew_id;
ALTER TABLE former_memberships ALTER COLUMN first_required_week_start SET NOT NULL;

-- The one drop of a week that a user's one-member crews give together.
ALTER TABLE drops ADD COLUMN is_solo boolean NOT NULL DEFAULT false;
UPDATE drops SET is_solo = true
WHERE (SELECT count(*) FROM memberships WHERE crew_id = drops.crew_id) < 2
  AND NOT EXISTS (
    SELECT FROM week_progress WHERE (crew_id, week_start) = (drops.crew_id, drops.week_start)
  );

-- The two counts give a replaced challenge, and a second result, chat posts of their own.
ALTER TABLE challenges
  ADD COLUMN accepted_at timestamptz,
  ADD COLUMN replacement_count integer NOT NULL DEFAULT 0,
  ADD COLUMN reopen_count integer NOT NULL DEFAULT 0,
  DROP CONSTRAINT challenges_check,
  ADD CONSTRAINT challenges_window_check CHECK (created_at <= starts_at AND starts_at <= ends_at);

-- Open challenges count by local dates, and end when their last day has ended for every participant.
UPDATE challenge_entries entry
SET current = (
  SELECT count(*) FROM workouts
  WHERE user_id = entry.user_id AND is_counted
    AND local_date BETWEEN challenge.start_date AND challenge.end_date
)
FROM challenges challenge
WHERE challenge.id = entry.challenge_id AND challenge.closed_at IS NULL
  AND challenge.type <> 'lift_gain';

UPDATE challenges SET ends_at = greatest(ends_at, latest.midnight)
FROM (
  SELECT challenge_id, max((end_date + 1)::timestamp AT TIME ZONE zone.name) AS midnight
  FROM challenges
  JOIN challenge_entries ON challenge_id = challenges.id
  JOIN users ON users.id = user_id
  JOIN pg_timezone_names zone ON lower(zone.name) = lower(users.time_zone)
  WHERE closed_at IS NULL
  GROUP BY challenge_id
) latest
WHERE id = latest.challenge_id;

UPDATE challenges SET next_transition_at = CASE
  WHEN status = 'pending' THEN least(created_at + interval '48 hours', ends_at)
  WHEN NOT has_started THEN starts_at
  -- A crew goal that the new counts reach is due at once.
  WHEN target <= (SELECT min(current) FROM challenge_entries WHERE challenge_id = challenges.id)
    THEN starts_at
  ELSE ends_at
END
WHERE closed_at IS NULL;
`;
