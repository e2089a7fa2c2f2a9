export default /* sql */ `
CREATE TYPE message_kind AS ENUM ('text', 'card', 'pr', 'rank', 'streak', 'challenge');
CREATE TYPE message_status AS ENUM ('visible', 'deleted', 'retracted', 'anonymized');

CREATE TABLE threads (
  id uuid PRIMARY KEY,
  crew_id uuid UNIQUE REFERENCES crews ON DELETE CASCADE CHECK (crew_id = id),
  -- Repeats thread_members. A statement that waits for this row's lock rereads only this row, so a
  -- single-statement send can trust no other source for its sender and recipients.
  member_ids uuid[] NOT NULL DEFAULT '{}',
  last_sequence integer NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE TABLE thread_members (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_read_sequence integer NOT NULL,
  is_muted boolean NOT NULL DEFAULT false,
  settings_revision integer NOT NULL DEFAULT 0,
  PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX ON thread_members (user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sequence integer NOT NULL,
  revision integer NOT NULL,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  kind message_kind NOT NULL,
  status message_status NOT NULL DEFAULT 'visible',
  body text,
  post jsonb,
  ref_id uuid,
  ref_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (thread_id, sequence),
  CHECK (num_nonnulls(body, post) = (status = 'visible')::integer)
);
CREATE INDEX ON messages (thread_id, revision);
CREATE INDEX ON messages (sender_id);
CREATE UNIQUE INDEX ON messages (ref_id, kind, ref_key, thread_id) WHERE ref_id IS NOT NULL;

CREATE TABLE message_reactions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reaction_id text NOT NULL,
  -- The revision of the message when the reaction was added; it orders the reactions.
  message_revision integer NOT NULL,
  PRIMARY KEY (message_id, user_id, reaction_id)
);
CREATE INDEX ON message_reactions (user_id);
`;
