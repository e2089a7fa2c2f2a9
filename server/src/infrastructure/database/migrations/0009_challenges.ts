export default /* sql */ `
CREATE TYPE challenge_type AS ENUM ('most_workouts', 'lift_gain', 'crew_goal');
CREATE TYPE challenge_scope AS ENUM ('crew', '1v1');
CREATE TYPE challenge_status AS ENUM ('pending', 'active', 'declined', 'finished');
CREATE TYPE challenge_close_reason AS ENUM (
  'declined', 'expired', 'cancelled', 'participant_left', 'goal_reached', 'window_ended'
);

CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  crew_id uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
  type challenge_type NOT NULL,
  scope challenge_scope NOT NULL,
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  opponent_id uuid REFERENCES users ON DELETE SET NULL,
  exercise_id text,
  target integer,
  start_date date NOT NULL,
  end_date date NOT NULL,
  created_at timestamptz NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  status challenge_status NOT NULL,
  has_started boolean NOT NULL,
  next_transition_at timestamptz,
  closed_at timestamptz,
  close_reason challenge_close_reason,
  CHECK (created_at <= starts_at AND starts_at < ends_at),
  CHECK ((type = 'lift_gain') = (exercise_id IS NOT NULL)),
  CHECK ((type = 'crew_goal') = (target IS NOT NULL)),
  CHECK (type <> 'crew_goal' OR scope = 'crew'),
  CHECK ((status IN ('pending', 'active')) = (closed_at IS NULL)),
  CHECK ((closed_at IS NULL) = (close_reason IS NULL)),
  CHECK ((closed_at IS NULL) = (next_transition_at IS NOT NULL))
);
CREATE INDEX ON challenges (crew_id, closed_at DESC, id DESC);
CREATE INDEX ON challenges (next_transition_at) WHERE next_transition_at IS NOT NULL;
CREATE INDEX ON challenges (creator_id);
CREATE INDEX ON challenges (opponent_id, status);

-- Entries exist from creation and follow every workout and membership change, so no job computes a score.
CREATE TABLE challenge_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  baseline double precision NOT NULL DEFAULT 0,
  current double precision NOT NULL DEFAULT 0,
  UNIQUE (challenge_id, user_id)
);
CREATE INDEX ON challenge_entries (user_id);
`;
