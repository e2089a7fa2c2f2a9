export default /* sql */ `
CREATE TYPE weight_unit AS ENUM ('kg', 'lb');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text,
  display_name text NOT NULL,
  unit weight_unit NOT NULL,
  bodyweight_kg double precision,
  rest_default_sec integer NOT NULL,
  time_zone text NOT NULL,
  equipped jsonb NOT NULL,
  badge_tier integer NOT NULL DEFAULT 0,
  health_sync boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  revision integer NOT NULL DEFAULT 1
);

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  -- NULL after account deletion, which the session's device must be able to tell from a sign-out.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- An address is stored only as a hash until it has an account.
CREATE TABLE email_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_up_tokens (
  email_hash text PRIMARY KEY,
  token_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
